// Renders the app's icons from the mark: `npm run icons`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MARK_SIDE, markShape } from '../../client/components/mark-shape';
import { colors, gradients } from '../../client/theme/tokens';

const POINT_COLOR = '#60A5FA';

interface Icon {
  pixels: number;
  /** The mark's share of the icon's height. */
  scale: number;
  /** The corner radius of a navy ground; without one the icon is transparent. */
  ground?: number;
  oneColor?: true;
}

const icons: Record<string, Icon> = {
  icon: { pixels: 1024, scale: 0.74, ground: 0 },
  // Android's masks are sure to keep only the middle 61%.
  'adaptive-icon': { pixels: 1024, scale: 0.5 },
  splash: { pixels: 1024, scale: 0.9 },
  favicon: { pixels: 96, scale: 0.86, ground: 20 },
  'notification-icon': { pixels: 96, scale: 0.96, oneColor: true },
};

function draw({ pixels, scale, ground, oneColor }: Icon): string {
  const margin = (MARK_SIDE * (1 - scale)) / 2;
  const [from, to] = gradients.navy;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${MARK_SIDE} ${MARK_SIDE}">
    <linearGradient id="navy" x2="1" y2="1">
      <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
    </linearGradient>
    ${ground === undefined ? '' : `<rect width="100%" height="100%" rx="${ground}" fill="url(#navy)"/>`}
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <path d="${markShape.top}" fill="${colors.inverse}"/>
      <path d="${markShape.point}" fill="${oneColor ? colors.inverse : POINT_COLOR}"/>
    </g>
  </svg>`;
}

for (const [name, icon] of Object.entries(icons)) {
  const file = new URL(`../../client/assets/${name}.png`, import.meta.url);
  // The App Store refuses an icon that has an alpha channel.
  await sharp(Buffer.from(draw(icon)))
    .flatten(icon.ground === 0)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(file));
}

// The public site shows the icon too, and in the previews of its links.
await sharp(
  fileURLToPath(new URL('../../client/assets/icon.png', import.meta.url)),
)
  .resize(320)
  .toFile(
    fileURLToPath(new URL('../../web/public/static/icon.png', import.meta.url)),
  );
