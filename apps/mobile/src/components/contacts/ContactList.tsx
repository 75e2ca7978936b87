import { canWrite, type Contact } from '@cardhaul/domain';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import type { ContactListState } from '../../hooks/contacts/useContactList';
import type { ContactSelection } from '../../hooks/contacts/useContactSelection';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { plural } from '../../lib/plural';
import { sectionOf } from '../../lib/search/contactOrder';
import { sizes, spacing } from '../../theme';
import { ADD_BUTTON_CLEARANCE } from '../AddButton';
import { Divider } from '../Divider';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ContactRow } from './ContactRow';
import { NoContacts } from './NoContacts';
import { TagDots } from './TagDots';

type Props = { list: ContactListState; selection: ContactSelection };

export function ContactList({ list, selection }: Props) {
  const { contacts, query, filter, order, isSearching } = list;
  const navigation = useNavigation();
  const { role } = useMembership();
  const refresh = useRefresh();
  const now = useNow();
  const scroller = useRef<FlashListRef<Contact>>(null);
  useScrollToTop(scroller);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter, order]);

  const open = ({ id }: Contact) => navigation.navigate('ContactDetail', { contactId: id });
  const sectionAt = (index: number) => {
    const contact = contacts[index];
    return contact && !isSearching ? sectionOf(contact, order, now) : null;
  };

  function renderRow(contact: Contact, index: number) {
    const section = sectionAt(index);
    return (
      <View>
        {section && section !== sectionAt(index - 1) ? (
          <View style={styles.section}>
            <SectionTitle>{section}</SectionTitle>
          </View>
        ) : (
          <Divider />
        )}
        <ContactRow
          contact={contact}
          hint={isSearching ? list.hintFor(contact) : null}
          selected={selection.ids?.has(contact.id)}
          onPress={selection.isActive ? selection.toggle : open}
          onLongPress={canWrite(role) ? selection.toggle : undefined}
          trailing={<TagDots tagIds={contact.tag_ids} />}
        />
      </View>
    );
  }

  if (contacts.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={list.total === 0 && styles.centred}
      >
        <NoContacts list={list} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={scroller}
      data={contacts}
      keyExtractor={idOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={isSearching || list.isFiltering ? <MatchCount list={list} /> : null}
      // Otherwise a new contact lands above the first row, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.rows}
      {...refresh}
    />
  );
}

const idOf = (contact: Contact) => contact.id;

function MatchCount({ list }: Pick<Props, 'list'>) {
  return (
    <View style={styles.count}>
      <Text aria-live="polite" variant="detail" colour="mutedText" style={styles.figure}>
        {plural(list.contacts.length, 'match', 'matches')}
      </Text>
      <Touchable onPress={list.showAll} style={styles.showAll}>
        <Text variant="label" colour="accent">
          Show all
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1 },
  rows: { paddingBottom: ADD_BUTTON_CLEARANCE },
  section: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  count: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  figure: { flex: 1 },
  showAll: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
