import { unique } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import type { ContactSelection } from '../../hooks/contacts/useContactSelection';
import { useSheet } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import { plural } from '../../lib/plural';
import { EventSheet } from '../pickers/EventSheet';
import { TagsSheet } from '../pickers/TagsSheet';
import { SquareButton, SquareButtonRow } from '../SquareButton';

type Props = { selection: ContactSelection };

export function SelectionActions({ selection: { contacts, stop } }: Props) {
  const navigation = useNavigation();
  const { updateMany } = useWorkspace();
  const toast = useToast();
  const tagsSheet = useSheet();
  const eventSheet = useSheet();
  const [tickedTagIds, setTickedTagIds] = useState<string[]>([]);
  const count = plural(contacts.length, 'contact');
  const disabled = contacts.length === 0;

  const addTags = useAction("Couldn't tag the contacts", async (tagIds: string[]) => {
    if (tagIds.length === 0) return;
    await updateMany('contacts', contacts, ({ tag_ids }) => ({
      tag_ids: unique([...tag_ids, ...tagIds]),
    }));
    toast(`Tagged ${count}`);
    stop();
  });

  const setEvent = useAction("Couldn't set the event", async (event_id: string | null) => {
    await updateMany('contacts', contacts, () => ({ event_id }));
    toast(`Event ${event_id ? 'set for' : 'taken off'} ${count}`);
    stop();
  });

  function followUp() {
    navigation.navigate('EditTask', { contactIds: contacts.map(({ id }) => id) });
    stop();
  }

  return (
    <>
      <SquareButtonRow>
        <SquareButton
          icon="pricetags-outline"
          label="Add tags"
          disabled={disabled}
          onPress={tagsSheet.open}
        />
        <SquareButton
          icon="calendar-outline"
          label="Set event"
          disabled={disabled}
          onPress={eventSheet.open}
        />
        <SquareButton
          icon="checkbox-outline"
          label="Follow up"
          disabled={disabled}
          onPress={followUp}
        />
      </SquareButtonRow>
      <TagsSheet
        {...tagsSheet.props}
        title="Add tags"
        doneLabel={`Tag ${count}`}
        value={tickedTagIds}
        onChange={setTickedTagIds}
        onDone={addTags.run}
      />
      <EventSheet
        {...eventSheet.props}
        title={`Event for ${count}`}
        value={undefined}
        onChange={setEvent.run}
      />
    </>
  );
}
