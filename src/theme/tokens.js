const SHARED_COLORS = {
  onHeader: '#FFFFFF',
  headerTile: 'rgba(19, 13, 64, 0.2)',
  headerTileBorder: 'rgba(255, 255, 255, 0.2)',
  warningFill: '#E5A13A',
  chartCash: '#B9B4D2',
  chartOther: '#7C779B',
  scrim: '#131120',
  switchThumb: '#FFFFFF',
};

/** Green means a loss and nothing else. Each `…Tint` is the background for text in the colour that it names. */
export const PALETTES = {
  light: {
    ...SHARED_COLORS,
    background: '#F7F6FB',
    surface: '#FFFFFF',
    mutedSurface: '#F1EFF8',
    border: '#EAE8F2',
    text: '#1E1B39',
    secondary: '#5B5875',
    placeholder: '#6F6C88',
    secondaryTint: '#F1EFF8',
    onAccent: '#FFFFFF',
    primary: '#5A49CB',
    primaryTint: '#EEEBFC',
    primaryMuted: '#CBC4F1',
    profit: '#C8283A',
    profitTint: '#FCEDEE',
    loss: '#0A7A52',
    lossTint: '#E7F5EE',
    buy: '#C8283A',
    buyTint: '#FCEDEE',
    sell: '#2160C4',
    sellTint: '#E9F0FC',
    error: '#C8283A',
    errorTint: '#FCEDEE',
    warning: '#805A28',
    warningTint: '#FAF0DF',
    headerStart: '#6A59DE',
    headerEnd: '#4334A8',
  },
  dark: {
    ...SHARED_COLORS,
    scrim: '#000000',
    background: '#131120',
    surface: '#1B1830',
    mutedSurface: '#26223D',
    border: '#2E2A4A',
    text: '#EDEBFA',
    secondary: '#A5A0C0',
    placeholder: '#8A85A6',
    secondaryTint: '#26223D',
    onAccent: '#131120',
    primary: '#A497FF',
    primaryTint: '#2B2555',
    primaryMuted: '#4F4788',
    profit: '#FF8590',
    profitTint: '#3A2033',
    loss: '#55CF9C',
    lossTint: '#193433',
    buy: '#FF8590',
    buyTint: '#3A2033',
    sell: '#86B4FF',
    sellTint: '#1F2B4D',
    error: '#FF8590',
    errorTint: '#3A2033',
    warning: '#E2BC80',
    warningTint: '#382E2C',
    headerStart: '#4A3BB0',
    headerEnd: '#211A52',
  },
};

export const CHART_SERIES_COLORS = ['#6A59DE', '#3D8BE8', '#E5A13A', '#C765C9', '#3FB4CC'];

export const FONT_FAMILIES = {
  400: 'PlusJakartaSans_400Regular',
  500: 'PlusJakartaSans_500Medium',
  600: 'PlusJakartaSans_600SemiBold',
};

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 40, weight: 600, letterSpacing: -0.8 },
  headline: { fontSize: 26, lineHeight: 32, weight: 600, letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, weight: 600, letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, weight: 600, letterSpacing: -0.2 },
  subheading: { fontSize: 15, lineHeight: 20, weight: 600, letterSpacing: 0 },
  figure: { fontSize: 15, lineHeight: 20, weight: 500, letterSpacing: 0 },
  body: { fontSize: 14, lineHeight: 20, weight: 400, letterSpacing: 0.1 },
  label: { fontSize: 12, lineHeight: 16, weight: 600, letterSpacing: 0.1 },
  caption: { fontSize: 12, lineHeight: 16, weight: 400, letterSpacing: 0.1 },
};

export const TEXT_SCALE_LIMIT = 1.3;
export const SPACING = { gutter: 16, cardPadding: 14, cardGap: 10 };
export const RADII = { card: 16, control: 12, sheet: 28, pill: 999 };
export const SIZES = { field: 44, button: 48, chip: 32, iconButton: 36, touchTarget: 44 };
export const MOTION_DURATION_MS = 200;

/** Returns the colour name for a signed figure: red above 0, green below, grey at 0 or null. */
export function getProfitTone(value) {
  if (value > 0) return 'profit';
  return value < 0 ? 'loss' : 'secondary';
}
