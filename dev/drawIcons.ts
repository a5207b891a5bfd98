/** Draws the icons in assets/: the end of a hollow log, with the compass arrow inside. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumPath } from './stack/chromium';
import { PALETTES } from '../lib/theme/tokens';

const { accent, night, needle } = PALETTES.light;
const BARK = '#4A2A1A';
const WOOD = '#F3DFC4';
const GRAIN = '#D2A578';

/** A growth ring: a circle, bent a little in the way that all the rings share. */
function ring(radius: number, roughness = 0): string {
  const points = Array.from({ length: 360 }, (_, degree) => {
    const angle = (degree * Math.PI) / 180;
    const bend = 0.014 * Math.sin(3 * angle + 1) + 0.009 * Math.sin(5 * angle);
    const reach = radius * (1 + bend + roughness * Math.abs(Math.sin(9 * angle)));
    return `${(reach * Math.cos(angle)).toFixed(2)} ${(reach * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

const grain = (color: string) => `
  <g fill="none" stroke="${color}" stroke-width="3.2" stroke-linecap="round">
    <path d="${ring(75)}" stroke-dasharray="150 14 70 14 209 15"/>
    <path d="${ring(64)}" stroke-dasharray="60 13 190 13 113 14"/>
  </g>`;

const arrow = (left: string, right: string) => `
  <g transform="rotate(35)">
    <path d="M0 -42 26 29 0 15 -26 29Z" fill="${left}"/>
    <path d="M0 -42 26 29 0 15Z" fill="${right}"/>
  </g>`;

const MARK = `
  <path d="${ring(95, 0.035)}" fill="${BARK}"/><path d="${ring(86)}" fill="${WOOD}"/>${grain(GRAIN)}
  <path d="${ring(53)}" fill="${night}"/>${arrow(needle, '#C86F3D')}`;

const SILHOUETTE = `
  <mask id="wood">
    <path d="${ring(88, 0.035)}" fill="#fff"/>${grain('#000')}<path d="${ring(53)}"/>${arrow('#fff', '#fff')}
  </mask>
  <circle r="100" fill="#fff" mask="url(#wood)"/>`;

/** `span` is the picture's width, where the mark is 200 wide. Android crops its icons to two thirds. */
const ICONS = [
  { name: 'icon', size: 1024, span: 256, art: MARK, ground: accent },
  { name: 'adaptive-icon', size: 1024, span: 380, art: MARK },
  { name: 'adaptive-icon-mono', size: 1024, span: 380, art: SILHOUETTE },
  { name: 'splash', size: 512, span: 204, art: MARK },
];

async function draw() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const { name, size, span, art, ground } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0; background: ${ground ?? 'none'}">
      <svg viewBox="${-span / 2} ${-span / 2} ${span} ${span}" style="display: block">${art}</svg>`);
    const file = path.join(__dirname, '../assets', `${name}.png`);
    await page.screenshot({ path: file, omitBackground: !ground });
  }
  await browser.close();
}

void draw();
