import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { TagDot } from '../pickers/TagDot';

type Props = { tagIds: string[] };

const MOST_DOTS = 4;

/** A row's tags at a glance, in a column that takes no room from the name. */
export function TagDots({ tagIds }: Props) {
  const tags = useRecords('tags').filter((tag) => tagIds.includes(tag.id));
  return (
    <View style={styles.dots}>
      {tags.slice(0, MOST_DOTS).map((tag, place) => (
        <TagDot key={place} colour={tag.colour} size={8} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ dots: { gap: spacing.xs } });
