import { chromium } from '@playwright/test';

import { findChromium } from '@/e2e/support/environment';
import {
  LOGO_CHECK_PATH,
  LOGO_CHECK_WIDTH,
  LOGO_SIZE,
  LOGO_SLIP_PATH,
} from '@/lib/components/logoPaths';
import { lightColors } from '@/lib/theme/colors';

interface IconSpec {
  name: string;
  pixelSize: number;
  /** The mark's size as a fraction of the image's. */
  markScale: number;
  slipColor: string;
  /** Without a colour the check is cut out of the slip. */
  checkColor?: string;
  background?: string;
}

const { accentFill, paper, textOnFill } = lightColors;
/** Keeps the slip's corners inside Android's safe zone, a circle of 66/108 of the image. */
const ADAPTIVE_SCALE = 0.5;

const ICON_SPECS: IconSpec[] = [
  { name: 'icon', pixelSize: 1024, markScale: 0.7, slipColor: textOnFill, background: accentFill },
  { name: 'adaptive-icon', pixelSize: 1024, markScale: ADAPTIVE_SCALE, slipColor: textOnFill },
  {
    name: 'adaptive-icon-monochrome',
    pixelSize: 1024,
    markScale: ADAPTIVE_SCALE,
    slipColor: paper,
  },
  { name: 'notification-icon', pixelSize: 96, markScale: 1, slipColor: paper },
  {
    name: 'splash-icon',
    pixelSize: 1024,
    markScale: 0.8,
    slipColor: accentFill,
    checkColor: textOnFill,
  },
  { name: 'favicon', pixelSize: 48, markScale: 1, slipColor: accentFill, checkColor: textOnFill },
];

function buildCheck(color: string): string {
  return `<path d="${LOGO_CHECK_PATH}" fill="none" stroke="${color}" stroke-width="${LOGO_CHECK_WIDTH}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function buildPage({
  markScale,
  slipColor,
  checkColor,
  background = 'transparent',
}: IconSpec): string {
  const viewSize = LOGO_SIZE / markScale;
  const origin = (LOGO_SIZE - viewSize) / 2;
  const slip = checkColor
    ? `<path d="${LOGO_SLIP_PATH}" fill="${slipColor}"/>${buildCheck(checkColor)}`
    : `<mask id="check"><rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white"/>${buildCheck('black')}</mask>
       <path d="${LOGO_SLIP_PATH}" fill="${slipColor}" mask="url(#check)"/>`;
  return `<body style="margin: 0; background: ${background}">
    <svg display="block" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${slip}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setViewportSize({ width: spec.pixelSize, height: spec.pixelSize });
      await page.setContent(buildPage(spec));
      await page.screenshot({ path: `assets/${spec.name}.png`, omitBackground: !spec.background });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
