import { Resvg } from '@resvg/resvg-js';

import { BRAIN_CRACKS, BRAIN_SHAPES, BRAIN_SIZE, type BrainShape } from '@/design/brain';
import { brainPaints, colors, wallGradient } from '@/design/tokens';
import { t } from '@/i18n';

const RES = 'modules/tracker/android/src/main/res';
const XML_HEADER = `<?xml version="1.0" encoding="utf-8"?>\n<!-- Written by "npm run art". -->`;
const ICON_PX = 1024;

function svgPath({ path, paint, opacity, strokeWidth }: BrainShape): string {
  const color = brainPaints(colors.emerald)[paint];
  const style = strokeWidth
    ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}"`
    : `fill="${color}"`;
  return `<path d="${path}" opacity="${opacity}" ${style}/>`;
}

/** The healthy brain, centred in a square of which it spans `share`. */
function iconPng(share: number, background?: string): Buffer {
  const side = BRAIN_SIZE.width / share;
  const box = [(BRAIN_SIZE.width - side) / 2, (BRAIN_SIZE.height - side) / 2, side, side];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}"
    stroke-linecap="round" stroke-linejoin="round">${BRAIN_SHAPES.map(svgPath).join('')}</svg>`;
  const fitTo = { mode: 'width', value: ICON_PX } as const;
  return new Resvg(svg, { background, fitTo, font: { loadSystemFonts: false } }).render().asPng();
}

function drawablePath({ path, paint, opacity, strokeWidth }: BrainShape): string {
  const color = brainPaints(colors.red)[paint];
  const style = strokeWidth
    ? {
        strokeColor: color,
        strokeAlpha: opacity,
        strokeWidth,
        strokeLineCap: 'round',
        strokeLineJoin: 'round',
      }
    : { fillColor: color, fillAlpha: opacity };
  const attributes = Object.entries({ ...style, pathData: path });
  return `  <path ${attributes.map(([name, value]) => `android:${name}="${value}"`).join(' ')} />`;
}

function wallBrain(): string {
  const { width, height } = BRAIN_SIZE;
  return `${XML_HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${width}dp" android:height="${height}dp"
  android:viewportWidth="${width}" android:viewportHeight="${height}">
${[...BRAIN_SHAPES, ...BRAIN_CRACKS.flat()].map(drawablePath).join('\n')}
</vector>
`;
}

function values(): string {
  // Within double quotes, Android takes apostrophes as they are.
  return `${XML_HEADER}
<resources>
  <color name="wall_top">${wallGradient[0]}</color>
  <color name="wall_page">${colors.page}</color>
  <color name="wall_text">${colors.text}</color>
  <color name="wall_text_soft">${colors.textSoft}</color>
  <color name="wall_accent">${colors.emerald}</color>
  <string name="swipe_service_description">"${t('service.description')}"</string>
</resources>
`;
}

/** Each file that is made from the brain, the tokens and the copy, by its path. */
export function artwork(): Record<string, Buffer> {
  return {
    'assets/icon.png': iconPng(0.8, colors.page),
    // Launchers and the splash screen crop this to a circle of about 61%.
    'assets/brain.png': iconPng(0.52),
    [`${RES}/drawable/wall_brain.xml`]: Buffer.from(wallBrain()),
    [`${RES}/values/generated.xml`]: Buffer.from(values()),
  };
}
