import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { QrCode } from '../components/QrCode';
import { ScrollScreen } from '../components/ScrollScreen';
import { Text } from '../components/Text';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function FullScreenCodeScreen({ navigation, route }: ScreenProps<'FullScreenCode'>) {
  const { title, value, caption } = route.params;
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.lg, height * 0.6);
  return (
    <ScrollScreen
      title="QR code"
      leading={{ label: 'Close', icon: 'close', onPress: () => navigation.goBack() }}
    >
      <View style={styles.stage}>
        <Text variant="title" centred>
          {title}
        </Text>
        <QrCode value={value} size={size} label={`QR code for ${title}`} />
        <Text variant="heading" colour="mutedText" centred>
          {caption}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
