import sharp from 'sharp';

import { COLORS } from '../../constants/theme';
import { writeProjectFile } from './project-files';

const DIMMED = 0.22;

const BUBBLE =
  'M272 262H752A140 140 0 0 1 892 402V562A140 140 0 0 1 752 702H456L312 816Q280 838 280 800V702H272' +
  'A140 140 0 0 1 132 562V402A140 140 0 0 1 272 262Z';

function cards(first: string, others: string, lastOpacity: number): string {
  const card = (x: number, fill: string, opacity = 1) =>
    `<rect x="${x}" y="366" width="180" height="232" rx="40" fill="${fill}" opacity="${opacity}"/>`;
  return card(206, first) + card(422, others) + card(638, first, lastOpacity);
}

const COLOUR_MARK = `<path d="${BUBBLE}" fill="#fff"/>${cards(COLORS.ground, COLORS.accent, DIMMED)}`;
// Android tints by alpha alone, so the cards are cut out of the bubble.
const MONOCHROME_MARK =
  `<mask id="cut"><path d="${BUBBLE}" fill="#fff"/>${cards('#000', '#000', 0.4)}</mask>` +
  '<rect width="1024" height="1024" fill="#fff" mask="url(#cut)"/>';

function draw(mark: string, scale: number, ground = '') {
  const placed = `<g transform="translate(512 512) scale(${scale}) translate(-512 -520)">${mark}</g>`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${ground}${placed}</svg>`),
  );
}

const ground = (corner: number) =>
  `<rect width="1024" height="1024" rx="${corner}" fill="${COLORS.ground}"/>`;
// Keeps the mark inside the circle, 66 of 108 dp wide, that every Android launcher shows.
const SAFE_ZONE_SCALE = 0.68;

const ICONS = {
  icon: draw(COLOUR_MARK, 1, ground(0)).removeAlpha(),
  'adaptive-icon': draw(COLOUR_MARK, SAFE_ZONE_SCALE),
  'monochrome-icon': draw(MONOCHROME_MARK, SAFE_ZONE_SCALE),
  splash: draw(COLOUR_MARK, 1),
  favicon: draw(COLOUR_MARK, 1.12, ground(220)).resize(64),
};

for (const [name, image] of Object.entries(ICONS)) {
  writeProjectFile(`assets/app/${name}.png`, await image.png({ compressionLevel: 9 }).toBuffer());
}
// For the web app's manifest. The mark lies inside the circle that a maskable icon may be cut to.
for (const side of [192, 512])
  writeProjectFile(`public/icons/${side}.png`, await ICONS.icon.clone().resize(side).toBuffer());
