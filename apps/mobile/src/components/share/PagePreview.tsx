import { shortWebsite } from '@cardhaul/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { lightTheme, radius, spacing, type Theme } from '../../theme';
import { Card } from '../Card';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';

type Props = {
  link: string;
  /** The photo or logo, which overlaps the cover. */
  emblem: ReactNode;
  children: ReactNode;
};

const FANNED_CARD_ANGLES = ['-34deg', '-21deg', '-8deg'];

/** A public page as a browser shows it, under its address. */
export function PagePreview({ link, emblem, children }: Props) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.preview}>
      <SectionTitle>What visitors see</SectionTitle>
      <Card flush>
        <Text variant="caption" colour="mutedText" centred numberOfLines={1} style={styles.address}>
          {shortWebsite(link)}
        </Text>
        <View style={styles.cover}>
          {FANNED_CARD_ANGLES.map((rotate) => (
            <View key={rotate} style={[styles.fannedCard, { transform: [{ rotate }] }]} />
          ))}
        </View>
        <View style={styles.content}>
          <View style={styles.emblem}>{emblem}</View>
          {children}
        </View>
      </Card>
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    preview: { gap: spacing.sm },
    address: { padding: spacing.sm },
    cover: { height: 96, overflow: 'hidden', backgroundColor: lightTheme.colours.brand },
    fannedCard: {
      position: 'absolute',
      top: 48,
      right: -56,
      width: 150,
      height: 90,
      borderRadius: radius.md,
      backgroundColor: colours.white,
      opacity: 0.08,
      transformOrigin: 'left bottom',
    },
    content: { gap: spacing.md, padding: spacing.lg, backgroundColor: colours.background },
    emblem: { alignSelf: 'flex-start', marginTop: -60 },
  });
