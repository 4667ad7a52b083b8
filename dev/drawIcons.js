// Redraws assets/*.png from the brand mark: node dev/drawIcons.js
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { BRAND_MARK } from '../src/constants/brandMark.js';
import { LIGHT } from '../src/constants/palette.js';
import { chromiumOptions } from '../test/e2e/support/chromium.js';

const { header: forest, accent: lime } = LIGHT.colors;
const { size, track, trackWidth, swathWidth, swathOpacity, machine } = BRAND_MARK;

// `share` is how much of the side the mark takes. Android crops the middle two to a circle.
const PICTURES = {
  icon: { pixels: 1024, share: 0.78, cornerRadius: 0 },
  'adaptive-icon': { pixels: 1024, share: 0.54 },
  splash: { pixels: 1024, share: 0.64 },
  favicon: { pixels: 96, share: 0.88, cornerRadius: 22 },
};

function drawing({ share, cornerRadius }) {
  const margin = (size * (1 - share)) / 2;
  const ground = `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${forest}"/>`;
  return `<svg viewBox="0 0 ${size} ${size}" style="position: fixed; inset: 0">
    ${cornerRadius === undefined ? '' : ground}
    <g transform="translate(${margin} ${margin}) scale(${share})">
      <g fill="none" stroke="${lime}" stroke-linecap="round">
        <path d="${track}" stroke-width="${swathWidth}" stroke-opacity="${swathOpacity}"/>
        <path d="${track}" stroke-width="${trackWidth}"/>
      </g>
      <path d="${machine}" fill="${lime}"/>
    </g>
  </svg>`;
}

const browser = await chromium.launch(chromiumOptions());
for (const [name, picture] of Object.entries(PICTURES)) {
  const page = await browser.newPage({
    viewport: { width: picture.pixels, height: picture.pixels },
  });
  await page.setContent(drawing(picture));
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
