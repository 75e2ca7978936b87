import { canWrite, type Contact } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useMembership } from '../../hooks/useMembership';
import { useRecords } from '../../hooks/useRecords';
import { useSheet } from '../../hooks/useSheet';
import { useStyles } from '../../hooks/useTheme';
import { useWorkspace } from '../../hooks/useWorkspace';
import { sortTags } from '../../lib/tags';
import { radius, spacing, type Theme } from '../../theme';
import { Icon } from '../Icon';
import { TagChip } from '../pickers/TagChip';
import { TagsSheet } from '../pickers/TagsSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { contact: Contact };

export function ContactTags({ contact }: Props) {
  const styles = useStyles(stylesFor);
  const { role } = useMembership();
  const { update } = useWorkspace();
  const sheet = useSheet();
  const setTags = useAction("Couldn't change the tags", (tag_ids: string[]) =>
    update('contacts', contact, { tag_ids }),
  );
  const tags = sortTags(useRecords('tags').filter((tag) => contact.tag_ids.includes(tag.id)));
  const chips = tags.map((tag) => <TagChip key={tag.id} tag={tag} />);

  if (!canWrite(role)) return tags.length > 0 && <View style={styles.tags}>{chips}</View>;
  return (
    <View style={styles.tags}>
      {chips}
      <Touchable
        aria-label="Edit tags"
        hitSlop={spacing.sm}
        onPress={sheet.open}
        style={styles.add}
      >
        <Icon name="add" size={16} colour="accent" />
        <Text variant="label" colour="accent">
          Tag
        </Text>
      </Touchable>
      <TagsSheet {...sheet.props} value={tags.map(({ id }) => id)} onChange={setTags.run} />
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    // A touch beyond its parent is lost, so the padding leaves room for the button's hit slop.
    tags: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: 6,
      paddingVertical: spacing.sm,
      marginBottom: -spacing.sm,
    },
    add: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingVertical: 3,
      paddingLeft: 6,
      paddingRight: 10,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colours.border,
    },
  });
