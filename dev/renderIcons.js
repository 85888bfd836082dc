// Usage: npm run icons
// Renders the app icons and splash images in assets/ from the logo's geometry.

import { chromium } from '@playwright/test';

import { PALETTES } from '@/theme/tokens';

import { getLaunchOptions } from '../e2e/support/chromium';

const IMAGE_SIZE = 1024;
/** Android masks an adaptive icon to a circle of 66 ÷ 108 of its width. */
const ADAPTIVE_SCALE = 0.64;

const { light, dark } = PALETTES;
const LIGHT_COLORS = { rule: '#D6CFF7', line: light.primary, dot: light.profit };
const IMAGES = {
  icon: { ...LIGHT_COLORS, tile: light.surface },
  'adaptive-icon': { ...LIGHT_COLORS, scale: ADAPTIVE_SCALE },
  'monochrome-icon': { rule: '#00000059', line: '#000000', dot: '#000000', scale: ADAPTIVE_SCALE },
  'splash-light': { ...LIGHT_COLORS, tile: light.surface, cornerRadius: 28 },
  'splash-dark': {
    rule: dark.primaryMuted,
    line: dark.primary,
    dot: dark.profit,
    tile: dark.mutedSurface,
    cornerRadius: 28,
  },
};

function buildLogoSvg({ rule, line, dot, tile = 'none', cornerRadius = 0, scale = 1 }) {
  return `<svg viewBox="0 0 100 100" fill="none" stroke-linecap="round" stroke-linejoin="round" display="block">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${tile}" />
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="M19.5 27.7h61M19.5 43h61M19.5 58.3h61M19.5 73.6h61" stroke="${rule}" stroke-width="3.5" />
      <path d="M23.5 58.3 40.3 73.6 54 43 64 55.5 77.7 27.7" stroke="${line}" stroke-width="6.8" />
      <circle cx="77.7" cy="27.7" r="7" fill="${dot}" />
    </g>
  </svg>`;
}

async function renderIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, options] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin: 0">${buildLogoSvg(options)}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
