import { LIMITS, foldText, tagNameKey, tidyLine, unique } from '@cardhaul/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAfterSheet } from '../../hooks/useAfterSheet';
import { useLiveTagIds } from '../../hooks/useLiveTagIds';
import { useRecords } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { findTagNamed, nextTagColour, sortTags } from '../../lib/tags';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { SearchBox } from '../SearchBox';
import { Sheet, type SheetProps } from '../Sheet';
import { SheetRow } from '../SheetRow';
import { TagDot } from './TagDot';

type Props = SheetProps & {
  value: string[];
  /** Called at every tick. */
  onChange: (tagIds: string[]) => void;
  /** Called only for the button at the foot, once the sheet has gone. */
  onDone?: (tagIds: string[]) => void;
  doneLabel?: string;
};

const searchKey = (name: string) => foldText(tagNameKey(name));

/** Ticks tags, and creates one from a name that the team does not have yet. */
export function TagsSheet({ value, onChange, onDone, doneLabel = 'Done', ...sheet }: Props) {
  const chosen = useLiveTagIds(value);
  const tags = useRecords('tags');
  const { create } = useWorkspace();
  const [typed, setTyped] = useState('');
  const close = () => {
    setTyped('');
    sheet.onClose();
  };
  const { closeThen, onClosed } = useAfterSheet(close);

  const name = tidyLine(typed);
  const namesake = findTagNamed(tags, name);
  const offered = sortTags(tags.filter((tag) => searchKey(tag.name).includes(searchKey(name))));
  const isFull = chosen.length >= LIMITS.tagsPerContact;

  async function tickTyped(): Promise<string[]> {
    if (!name || isFull) return chosen;
    const id =
      namesake?.id ??
      (await create('tags', { name, category: 'other', colour: nextTagColour(tags) }));
    const ticked = unique([...chosen, id]);
    onChange(ticked);
    setTyped('');
    return ticked;
  }
  const add = useAction("Couldn't create the tag", tickTyped);
  const finish = useAction("Couldn't create the tag", async () => {
    // A name that finds no tag can only be meant as a new one, so it is not dropped.
    const ticked = offered.length === 0 ? await tickTyped() : chosen;
    closeThen(() => onDone?.(ticked));
  });
  const toggle = (id: string) =>
    onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

  return (
    <Sheet
      title="Tags"
      {...sheet}
      tall
      onClose={close}
      onClosed={onClosed}
      footer={<Button label={doneLabel} onPress={finish.run} />}
    >
      <View style={styles.top}>
        <SearchBox
          label="Find or create a tag"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={add.run}
          maxLength={LIMITS.tagName}
        />
        {isFull && <Notice message={`A contact can have up to ${LIMITS.tagsPerContact} tags.`} />}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {offered.map((tag) => (
          <SheetRow
            key={tag.id}
            role="checkbox"
            label={tag.name}
            leading={<TagDot colour={tag.colour} />}
            checked={chosen.includes(tag.id)}
            disabled={isFull && !chosen.includes(tag.id)}
            onPress={() => toggle(tag.id)}
          />
        ))}
        {name !== '' && !namesake && (
          <SheetRow icon="add" label={`Create “${name}”`} disabled={isFull} onPress={add.run} />
        )}
        {name === '' && tags.length === 0 && (
          <EmptyState
            icon="pricetags-outline"
            title="No tags yet"
            message="Type a name, such as Hot lead, to create the first."
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
