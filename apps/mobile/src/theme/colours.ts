export const lightColours = {
  /** The header and the sign-in backdrop. */
  brand: '#0B4F4A',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BFE0DA',
  primary: '#0B4F4A',
  onPrimary: '#FFFFFF',
  accent: '#0F6B62',
  accentSurface: '#DDF0EC',

  background: '#FFFFFF',
  surface: '#F4F8F7',
  mutedSurface: '#E8F0EE',
  /** Sheets, and the card that holds the sign-in form. */
  raised: '#FFFFFF',
  /** The chosen one of a row of segments. */
  thumb: '#FFFFFF',
  border: '#DCE6E4',
  /** Marks out a control, so it keeps a contrast of 3 with what is behind it. */
  outline: '#7D9093',
  scrim: 'rgba(10, 22, 24, 0.5)',

  text: '#0A1618',
  mutedText: '#526264',
  placeholder: '#617173',

  /** Only ever means "check this". */
  amber: '#9A4A06',
  amberSurface: '#FFF4DE',
  danger: '#C62828',
  dangerSurface: '#FDECEC',
  success: '#15803D',
  successSurface: '#EBF9EF',

  toast: '#132226',
  onToast: '#FFFFFF',
  toastAccent: '#7FD1C1',
  /** The same in both themes: over the camera, around photos and behind QR codes. */
  white: '#FFFFFF',
  black: '#000000',
};

export type Colours = typeof lightColours;
export type ColourName = keyof Colours;

export const darkColours: Colours = {
  ...lightColours,
  brand: '#0A1618',
  onBrandMuted: '#A3B3B4',
  primary: '#14796F',
  accent: '#7FD1C1',
  accentSurface: '#143936',

  background: '#0A1618',
  surface: '#132226',
  mutedSurface: '#1C2F33',
  raised: '#132226',
  thumb: '#31494E',
  border: '#25393D',
  outline: '#5A7175',
  scrim: 'rgba(0, 0, 0, 0.62)',

  text: '#FFFFFF',
  mutedText: '#A3B3B4',
  placeholder: '#8A9C9E',

  amber: '#FBBF24',
  amberSurface: '#33290F',
  danger: '#F87171',
  dangerSurface: '#391B1D',
  success: '#6EE7A0',
  successSurface: '#12301F',

  toast: '#31494E',
};

/** Each tone is a colour for words and icons, and the surface that they sit on. */
export const tones = {
  neutral: { ink: 'mutedText', surface: 'mutedSurface' },
  accent: { ink: 'accent', surface: 'accentSurface' },
  amber: { ink: 'amber', surface: 'amberSurface' },
  danger: { ink: 'danger', surface: 'dangerSurface' },
  success: { ink: 'success', surface: 'successSurface' },
} as const satisfies Record<string, { ink: ColourName; surface: ColourName }>;

export type Tone = keyof typeof tones;
