import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../hooks/useTheme';
import { radius } from '../theme';

type Props = {
  value: string;
  /** The width of the white square, margin included. */
  size: number;
  /** What a screen reader says, such as "QR code for your card". */
  label: string;
};

/** Black on white in both themes, with the margin that cameras need to find it. */
export function QrCode({ value, size, label }: Props) {
  const { colours } = useTheme();
  const margin = Math.round(size * 0.09);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.square, { padding: margin, backgroundColor: colours.white }]}
    >
      <QRCode
        value={value}
        size={size - 2 * margin}
        color={colours.black}
        backgroundColor={colours.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignSelf: 'center', borderRadius: radius.lg },
});
