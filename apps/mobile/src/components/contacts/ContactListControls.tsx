import { LIMITS, memberName, type Member, type Tag, type TeamEvent } from '@cardhaul/domain';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ContactListState } from '../../hooks/contacts/useContactList';
import { useRecords } from '../../hooks/useRecords';
import { describeEvent } from '../../lib/events';
import { plural } from '../../lib/plural';
import { sortTags } from '../../lib/tags';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { TagDot } from '../pickers/TagDot';
import { Pill } from '../Pill';
import { SearchBox } from '../SearchBox';
import { FilterPill } from './FilterPill';

type Props = { list: ContactListState };

export function ContactListControls({ list }: Props) {
  const { filter, setFilter } = list;
  const tags = useRecords('tags');
  const events = useRecords('events');
  const members = useRecords('members');
  const options = useMemo(
    () => ({ tags: tagOptions(tags), events: eventOptions(events), owners: ownerOptions(members) }),
    [tags, events, members],
  );
  const otherOrder = list.order === 'name' ? 'recent' : 'name';
  return (
    <View>
      <View style={styles.search}>
        <SearchBox
          label="Search contacts"
          placeholder={`Search ${plural(list.total, 'contact')}`}
          maxLength={LIMITS.shortText}
          value={list.query}
          onChangeText={list.setQuery}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}
      >
        <FilterPill
          label="Tag"
          options={options.tags}
          value={filter.tagId}
          onChange={(tagId) => setFilter({ ...filter, tagId })}
        />
        <FilterPill
          label="Event"
          options={options.events}
          value={filter.eventId}
          onChange={(eventId) => setFilter({ ...filter, eventId })}
        />
        <FilterPill
          label="Owner"
          options={options.owners}
          value={filter.ownerId}
          onChange={(ownerId) => setFilter({ ...filter, ownerId })}
        />
        <Pill
          icon="swap-vertical"
          label={list.order === 'name' ? 'Name' : 'Recent'}
          spokenLabel={`Sort by ${otherOrder}`}
          onPress={() => void list.setOrder(otherOrder)}
        />
      </ScrollView>
    </View>
  );
}

const tagOptions = (tags: Tag[]) =>
  sortTags(tags).map((tag) => ({
    value: tag.id,
    label: tag.name,
    leading: <TagDot colour={tag.colour} />,
  }));

const eventOptions = (events: TeamEvent[]) =>
  [...events]
    .sort((a, b) => b.start_date.localeCompare(a.start_date))
    .map((event) => ({ value: event.id, label: event.name, detail: describeEvent(event) }));

const ownerOptions = (members: Member[]) =>
  members
    .map((member) => ({
      value: member.id,
      label: memberName(member),
      leading: <Avatar name={member.display_name} size={32} />,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  pills: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
