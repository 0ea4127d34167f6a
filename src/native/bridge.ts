import { requireNativeModule } from 'expo';

import type { TrackerBridge } from './TrackerBridge';

export const bridge: TrackerBridge = requireNativeModule<TrackerBridge>('ScrollTracker');
