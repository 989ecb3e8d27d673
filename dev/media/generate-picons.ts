// Regenerates the drawn logos in picons/. Needs rsvg-convert, ImageMagick and the Roboto font.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { LOGO_DESIGNS, type LogoDesign } from './logo-designs';

const TYPEFACES: Record<LogoDesign['typeface'], string> = {
  black: 'font-weight="900"',
  bold: 'font-weight="700"',
  italic: 'font-weight="900" font-style="italic"',
  light: 'font-weight="400"',
  spaced: 'font-weight="700" letter-spacing="3"',
};

function renderWords({ layout, words: [main, detail], typeface, color }: LogoDesign): string {
  const style = `fill="#fff" ${TYPEFACES[typeface]}`;
  if (layout === 'column') {
    return `<text x="30" y="96" font-size="32" text-anchor="middle" ${style}>${main}</text>`;
  }
  if (!detail) return `<text x="70" y="43" font-size="42" ${style}>${main}</text>`;
  return `<text x="70" y="33" font-size="42" ${style}>${main}</text>
    <text x="71" y="59" font-size="16" font-weight="700" letter-spacing="2.5" fill="${color}"
      >${detail.replace('&', '&amp;')}</text>`;
}

function renderSvg(design: LogoDesign): string {
  const { color, fill = '', stroke = '' } = design;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-120 -20 400 140" font-family="Roboto">
    <path d="${fill}" fill="${color}" fill-rule="evenodd"/>
    <path d="${stroke}" fill="none" stroke="${color}" stroke-width="5"
      stroke-linecap="round" stroke-linejoin="round"/>
    ${renderWords(design)}
  </svg>`;
}

for (const [name, design] of Object.entries(LOGO_DESIGNS)) {
  const input = execFileSync('rsvg-convert', ['--zoom', '3'], { input: renderSvg(design) });
  const fitArguments = '-trim -resize 184x98 -background none -gravity center -extent 220x132';
  const outputPath = path.join(__dirname, 'picons', `${name}.png`);
  execFileSync('convert', ['png:-', ...fitArguments.split(' '), '-strip', outputPath], { input });
}
