import { darkColours, lightColours, type Colours } from './colours';

export { tones, type ColourName, type Tone } from './colours';
export { shadows } from './shadows';
export { radius, sizes, spacing } from './sizes';
export { fonts, inputText, textGrowth, textStyles, type TextVariant } from './typography';

export type Theme = { scheme: 'light' | 'dark'; colours: Colours };

export const lightTheme: Theme = { scheme: 'light', colours: lightColours };
export const darkTheme: Theme = { scheme: 'dark', colours: darkColours };
