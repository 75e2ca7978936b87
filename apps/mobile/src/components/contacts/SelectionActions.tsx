import { unique } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import type { ContactSelection } from '../../hooks/useContactSelection';
import { useSheets } from '../../hooks/useSheets';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import { plural } from '../../lib/plural';
import { EventSheet } from '../pickers/EventSheet';
import { TagsSheet } from '../pickers/TagsSheet';
import { SquareActions } from './SquareActions';

type Props = { selection: ContactSelection };

export function SelectionActions({ selection: { contacts, stop } }: Props) {
  const navigation = useNavigation();
  const { updateMany } = useWorkspace();
  const toast = useToast();
  const sheets = useSheets<'tags' | 'event'>();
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
      <SquareActions
        actions={[
          {
            icon: 'pricetags-outline',
            label: 'Add tags',
            disabled,
            onPress: () => sheets.open('tags'),
          },
          {
            icon: 'calendar-outline',
            label: 'Set event',
            disabled,
            onPress: () => sheets.open('event'),
          },
          { icon: 'checkbox-outline', label: 'Follow up', disabled, onPress: followUp },
        ]}
      />
      <TagsSheet
        {...sheets.propsOf('tags')}
        title="Add tags"
        doneLabel={`Tag ${count}`}
        value={tickedTagIds}
        onChange={setTickedTagIds}
        onDone={addTags.run}
      />
      <EventSheet
        {...sheets.propsOf('event')}
        title={`Event for ${count}`}
        value={undefined}
        onChange={setEvent.run}
      />
    </>
  );
}
