import { Platform } from 'react-native';

/** Fills for sections and facility kinds. `onAccent` reaches 4.5:1 on each. */
export const accents = {
  green: '#1E7B34',
  magenta: '#B8236F',
  orange: '#B9530A',
  violet: '#6A3FD0',
  blue: '#0F62B5',
  teal: '#00707A',
  slate: '#52606D',
};

const constant = {
  brand: '#40E0D0',
  onBrand: '#04222B',
  onAccent: '#FFFFFF',
  dangerFill: '#DC143C',
  scrim: 'rgba(4, 12, 16, 0.55)',
  /** Behind the camera and full-screen pictures, and for controls over them. */
  stage: '#0B1417',
  onStage: '#FFFFFF',
  /** For what gets printed or scanned. */
  paper: '#FFFFFF',
  ink: '#000000',
};

const light = {
  ...constant,
  brandText: '#00707A',
  brandTint: '#DDF8F5',
  second: '#008B8B',
  page: '#FFFFFF',
  card: '#F8F9FA',
  border: '#D3D3D3',
  fieldBorder: '#858B92',
  text: '#111827',
  quiet: '#666666',
  quietTint: '#ECEEF0',
  good: '#166B2D',
  goodTint: '#DFF4E4',
  warning: '#7A4A00',
  warningTint: '#FFF1D2',
  danger: '#B80F31',
  dangerTint: '#FDE6EA',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

export const palettes: Record<Scheme, Palette> = {
  light,
  dark: {
    ...constant,
    brandText: '#40E0D0',
    brandTint: '#12343A',
    second: '#00A3A3',
    page: '#101214',
    card: '#1A1F23',
    border: '#2B3137',
    fieldBorder: '#6B747D',
    text: '#F9FAFB',
    quiet: '#C7CBD1',
    quietTint: '#2B3137',
    good: '#6FDD8B',
    goodTint: '#14301C',
    warning: '#FFC866',
    warningTint: '#3A2C0E',
    danger: '#FF8FA3',
    dangerTint: '#40161F',
  },
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { field: 12, card: 16, pill: 18, button: 30 };

/** The least width and height of anything that takes a tap, in dp. */
export const TARGET = 48;

// Android finds a font by its file's name, iOS by its PostScript name.
const fontFamily = Platform.select({
  android: 'Comfortaa_700Bold',
  default: 'Comfortaa-Bold',
});

export const typeScale = {
  title: { fontFamily, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily, fontSize: 18, lineHeight: 26 },
  button: { fontFamily, fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
