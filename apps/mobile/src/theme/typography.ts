/** Each weight is its own family: Android would otherwise thicken the regular one. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

/** How far the phone's text size may enlarge text. Fixed bars and buttons must leave room to read. */
export const textGrowth = { content: 2, control: 1.5, bar: 1.3 } as const;

export type TextVariant = keyof typeof textStyles;

/** A text input inside a box that draws the focus. A line height would push iOS's text off centre. */
export const inputText = {
  flex: 1,
  minWidth: 0,
  fontFamily: fonts.regular,
  fontSize: textStyles.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;
