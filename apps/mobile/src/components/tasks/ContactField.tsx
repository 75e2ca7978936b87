import { contactLabel, type Contact } from '@cardhaul/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useContactSearch } from '../../hooks/contacts/useContactSearch';
import { useRecord } from '../../hooks/useRecord';
import { useSheet } from '../../hooks/useSheet';
import type { TaskFormValues } from '../../lib/taskForm';
import { spacing } from '../../theme';
import { ContactRow } from '../contacts/ContactRow';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { PickerField } from '../PickerField';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';

type Props = { control: Control<TaskFormValues> };

/** Asks who a task is about. */
export function ContactField({ control }: Props) {
  const { field, fieldState } = useController({ control, name: 'contactIds' });
  const contact = useRecord('contacts', field.value[0]);
  const sheet = useSheet();

  function choose({ id }: Contact) {
    field.onChange([id]);
    sheet.close();
  }

  return (
    <>
      <PickerField
        label="Contact"
        icon="id-card-outline"
        placeholder="Choose a contact"
        value={contact && contactLabel(contact)}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <Sheet tall {...sheet.props} title="Choose a contact">
        <ContactFinder onChoose={choose} />
      </Sheet>
    </>
  );
}

function ContactFinder({ onChoose }: { onChoose: (contact: Contact) => void }) {
  const [query, setQuery] = useState('');
  const { contacts, isIndexing } = useContactSearch(query);
  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Find a contact" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={contacts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ContactRow contact={item} onPress={onChoose} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          query && isIndexing ? (
            <Loading label="Searching…" />
          ) : (
            <EmptyState
              icon="search"
              title={query ? 'No matches' : 'No contacts to choose from'}
              message={
                query
                  ? 'Try a name, a company or an email.'
                  : 'Scan a card first, then add its task.'
              }
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
