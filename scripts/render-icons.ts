/** Draws the app icons and the splash image into assets/. Run it with `npx tsx scripts/render-icons.ts`. */
import { chromium } from '@playwright/test';

import { LIGHT_COLORS } from '@/ui/theme/colors';

import { findChromium } from './find-chromium';

const IMAGE_SIZE = 1024;
const { header: green, accent: lime } = LIGHT_COLORS;

/** Lucide's `sprout` (ISC licence) on its 24-unit grid, as on the lock screen. */
const SPROUT_PATH =
  'M14 9.536V7a4 4 0 0 1 4-4h1.5a.5.5 0 0 1 .5.5V5a4 4 0 0 1-4 4 4 4 0 0 0-4 4c0 2 1 3 1 5a5 5 0 0 1-1 3' +
  'M4 9a5 5 0 0 1 8 4 5 5 0 0 1-8-4M5 21h14';

/** `scale` is the fraction of the image that the 24-unit grid covers. */
function drawSprout(color: string, scale: number): string {
  const transform = `translate(12 12) scale(${scale}) translate(-12 -12)`;
  const stroke = `stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${SPROUT_PATH}" transform="${transform}" fill="none" ${stroke} />`;
}

// An adaptive icon is cropped to a circle of 61% of its width.
const SHAPES_BY_FILE_NAME = {
  'icon.png': `<rect width="24" height="24" fill="${green}" />${drawSprout(lime, 0.68)}`,
  'adaptive-icon.png': drawSprout(lime, 0.48),
  'monochrome-icon.png': drawSprout('#000', 0.48),
  'splash-icon.png': `<rect width="24" height="24" rx="7.2" fill="${lime}" />${drawSprout(green, 0.55)}`,
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, shapes] of Object.entries(SHAPES_BY_FILE_NAME)) {
    await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 24 24" display="block">${shapes}</svg>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
