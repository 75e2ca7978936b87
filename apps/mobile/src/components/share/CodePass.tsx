import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { radius, spacing, type Theme } from '../../theme';
import { IconButton } from '../IconButton';
import { QrCode } from '../QrCode';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type Code = { value: string; caption: string };

type Props = {
  title: string;
  subtitle: string;
  code: Code;
  /** Takes the code's place while the code would lead nowhere. */
  instead?: ReactNode;
};

const LARGEST_CODE = 272;

/** The panel that is held out to a visitor: whose it is, and its QR code. */
export function CodePass({ title, subtitle, code, instead }: Props) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const size = Math.min(useWindowDimensions().width - 6 * spacing.lg, LARGEST_CODE);
  const enlarge = () => navigation.navigate('FullScreenCode', { title, ...code });
  return (
    <View style={styles.pass}>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="heading" colour="onPrimary" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="detail" colour="onPrimary" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        {!instead && (
          <IconButton
            icon="expand-outline"
            label="Show full screen"
            colour="onPrimary"
            onPress={enlarge}
          />
        )}
      </View>
      {instead || (
        <>
          <Touchable accessible={false} role="none" onPress={enlarge}>
            <QrCode value={code.value} size={size} label={`QR code for ${title}`} />
          </Touchable>
          <Text variant="label" colour="onPrimary" centred>
            {code.caption}
          </Text>
        </>
      )}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    pass: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.xl,
      backgroundColor: colours.primary,
    },
    heading: { flexDirection: 'row', gap: spacing.sm },
    words: { flex: 1, paddingLeft: spacing.xs },
  });
