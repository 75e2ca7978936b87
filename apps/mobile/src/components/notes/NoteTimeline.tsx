import { canWrite, type Note } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { formatMoment } from '../../lib/dates';
import { spacing } from '../../theme';
import { EmptyState } from '../EmptyState';
import { NoteCard } from './NoteCard';

type Props = { notes: Note[] };

export function NoteTimeline({ notes }: Props) {
  const { role } = useMembership();
  const now = useNow();
  if (notes.length === 0) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title="No notes yet"
        message={
          canWrite(role)
            ? "Type or record what you talked about while it's fresh."
            : "Your teammates' notes appear here."
        }
      />
    );
  }
  return (
    <View style={styles.notes}>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} when={formatMoment(note.created_at, now)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md },
});
