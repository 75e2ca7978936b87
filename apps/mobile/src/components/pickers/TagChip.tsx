import type { TagFields } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { Text } from '../Text';
import { TagDot } from './TagDot';

type Props = { tag: Pick<TagFields, 'name' | 'colour'> };

/** The colour only tints the chip, so that the name is readable whichever one the team picks. */
export function TagChip({ tag }: Props) {
  return (
    <View style={styles.chip}>
      <View style={[styles.tint, { backgroundColor: tag.colour }]} />
      <TagDot colour={tag.colour} size={8} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {tag.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
  },
  tint: { position: 'absolute', inset: 0, borderRadius: radius.pill, opacity: 0.16 },
  name: { flexShrink: 1 },
});
