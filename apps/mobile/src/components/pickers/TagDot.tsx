import { View } from 'react-native';
import { radius } from '../../theme';

type Props = { colour: string; size?: number };

export function TagDot({ colour, size = 12 }: Props) {
  return (
    <View
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor: colour }}
    />
  );
}
