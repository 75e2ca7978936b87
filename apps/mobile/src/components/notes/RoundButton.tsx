import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';

type Props = { icon: IconName; label: string; onPress: () => void; disabled?: boolean };

/** The filled circle that records, saves and plays notes. */
export function RoundButton(props: Props) {
  const { colours } = useTheme();
  return <IconButton {...props} colour="onPrimary" style={{ backgroundColor: colours.primary }} />;
}
