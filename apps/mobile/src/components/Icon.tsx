import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../hooks/useTheme';
import type { ColourName } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; colour?: ColourName };

/** Hidden from screen readers: the control or the words beside it carry the meaning. */
export function Icon({ name, size = 20, colour = 'mutedText' }: Props) {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colours[colour]} />;
}
