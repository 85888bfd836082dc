import { PALETTES } from './tokens';

const ACCENT_TONES = ['secondary', 'primary', 'profit', 'loss', 'buy', 'sell', 'error', 'warning'];
const SURFACES = ['background', 'surface', 'mutedSurface', 'primaryTint'];
const COLOR_PAIRS = [
  ...['text', ...ACCENT_TONES].flatMap((tone) => SURFACES.map((surface) => [tone, surface])),
  ...ACCENT_TONES.map((tone) => [tone, `${tone}Tint`]),
  ...['text', 'secondary', 'primary', 'buy', 'sell', 'error'].map((tone) => ['onAccent', tone]),
  ['placeholder', 'background'],
  ['placeholder', 'surface'],
  ['onHeader', 'headerStart'],
  ['onHeader', 'headerEnd'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])(
  'every %s text colour has a contrast of at least 4.5 on its backgrounds',
  (colorScheme) => {
    const colors = PALETTES[colorScheme];

    const failingPairs = COLOR_PAIRS.filter(
      ([tone, surface]) => !(computeContrastRatio(colors[tone], colors[surface]) >= 4.5),
    );

    expect(failingPairs).toEqual([]);
  },
);
