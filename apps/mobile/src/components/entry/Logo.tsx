import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { darkTheme, lightTheme } from '../../theme';

type Props = { size: number };

const MINT = darkTheme.colours.accent;
const { white: WHITE, brand: PINE } = lightTheme.colours;

/** Two fanned cards inside scan corners, for the brand backdrop. */
export function Logo({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" strokeLinecap="round">
      <Path
        d="M4 24V16A12 12 0 0 1 16 4h8M72 4h8a12 12 0 0 1 12 12v8M92 72v8a12 12 0 0 1-12 12h-8M24 92h-8A12 12 0 0 1 4 80v-8"
        stroke={WHITE}
        strokeWidth={5.5}
      />
      <Rect x={19} y={26} width={54} height={34} rx={5} fill={MINT} transform="rotate(-14 46 43)" />
      <G transform="rotate(4 50 55)">
        <Rect x={22} y={38} width={56} height={35} rx={5} fill={WHITE} />
        <Circle cx={35.5} cy={55.5} r={6} fill={PINE} />
        <Path d="M48.5 51.5h21M48.5 59.5h13" stroke={PINE} strokeWidth={3.6} />
      </G>
    </Svg>
  );
}
