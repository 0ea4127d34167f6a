import { bridge } from '@/native/bridge';

export const systemPages = {
  accessibility: (): Promise<void> => bridge.openAccessibilitySettings(),
  overlay: (): Promise<void> => bridge.requestOverlay(),
  appInfo: (): Promise<void> => bridge.openAppInfo(),
};
