import { StyleSheet, View } from 'react-native';
import { useLiveTagIds } from '../../hooks/useLiveTagIds';
import { useRecords } from '../../hooks/useRecords';
import { useSheet } from '../../hooks/useSheet';
import { sortTags } from '../../lib/tags';
import { spacing } from '../../theme';
import { PickerField } from '../PickerField';
import { TagChip } from './TagChip';
import { TagsSheet } from './TagsSheet';

type Props = {
  value: string[];
  onChange: (tagIds: string[]) => void;
  error?: string;
};

export function TagsField({ value, onChange, error }: Props) {
  const sheet = useSheet();
  const ids = useLiveTagIds(value);
  const chosen = sortTags(useRecords('tags').filter((tag) => ids.includes(tag.id)));
  return (
    <>
      <PickerField
        label="Tags"
        error={error}
        icon="pricetags-outline"
        placeholder="Add tags"
        value={chosen.map((tag) => tag.name).join(', ')}
        onPress={sheet.open}
      >
        {chosen.length > 0 && (
          <View style={styles.chips}>
            {chosen.map((tag) => (
              <TagChip key={tag.id} tag={tag} />
            ))}
          </View>
        )}
      </PickerField>
      <TagsSheet {...sheet.props} value={value} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps one row of chips as tall as any other field.
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: -spacing.xs },
});
