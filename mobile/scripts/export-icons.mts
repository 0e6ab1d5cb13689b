// Renders assets/mark.svg to every bitmap that app.json and the app use.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { DARK_COLORS, LIGHT_COLORS } from '../src/colors';

interface IconSpecification {
  fileName: string;
  sizePx: number;
  /** The mark's share of the image's width. */
  scale: number;
  color: string;
  background?: string;
}

const ASSET_DIRECTORY = new URL('../assets/', import.meta.url);
const { primary, background } = DARK_COLORS;

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, scale: 0.62, color: primary, background },
  // Android masks adaptive and splash icons to a centred circle of about 60% of their width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, scale: 0.42, color: primary },
  { fileName: 'splash-dark.png', sizePx: 1024, scale: 0.5, color: primary },
  { fileName: 'splash-light.png', sizePx: 1024, scale: 0.5, color: LIGHT_COLORS.primary },
  { fileName: 'notification-icon.png', sizePx: 96, scale: 0.9, color: 'white' },
  { fileName: 'favicon.png', sizePx: 96, scale: 0.76, color: primary, background },
  { fileName: 'mark-dark.png', sizePx: 256, scale: 1, color: primary },
  { fileName: 'mark-light.png', sizePx: 256, scale: 1, color: LIGHT_COLORS.primary },
];

const markSvg = readFileSync(new URL('mark.svg', ASSET_DIRECTORY), 'utf8');

for (const icon of ICONS) {
  const transform = `translate(${50 * (1 - icon.scale)} ${50 * (1 - icon.scale)}) scale(${icon.scale})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${icon.color}">
    <g transform="${transform}">${markSvg}</g>
  </svg>`;
  const renderer = new Resvg(svg, { background: icon.background, fitTo: { mode: 'width', value: icon.sizePx } });
  writeFileSync(new URL(icon.fileName, ASSET_DIRECTORY), renderer.render().asPng());
}
