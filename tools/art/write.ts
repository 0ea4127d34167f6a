import { writeFileSync } from 'node:fs';

import { artwork } from './artwork';

for (const [file, content] of Object.entries(artwork())) writeFileSync(file, content);
