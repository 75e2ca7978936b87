import { memberName, type Note } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/useRecord';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { NoteMenu } from './NoteMenu';
import { VoicePlayer } from './VoicePlayer';

type Props = { note: Note; when: string };

export function NoteCard({ note, when }: Props) {
  const author = useRecord('members', note.author_id);
  return (
    <Card style={[styles.card, note.automatic && styles.automatic]}>
      <View style={styles.byline}>
        {note.automatic ? (
          <IconTile icon="git-merge-outline" tone="neutral" size={32} />
        ) : (
          <Avatar name={author?.display_name ?? ''} size={32} />
        )}
        <View style={styles.who}>
          <Text variant="label" numberOfLines={1}>
            {note.automatic ? 'Automatic note' : memberName(author)}
          </Text>
          <Text variant="caption" colour="mutedText">
            {when}
          </Text>
        </View>
        <NoteMenu note={note} />
      </View>
      {note.audio_url ? (
        <VoicePlayer url={note.audio_url} seconds={note.duration_s ?? 0} />
      ) : (
        <Text
          selectable
          variant={note.automatic ? 'detail' : 'body'}
          colour={note.automatic ? 'mutedText' : 'text'}
        >
          {note.text}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: 10 },
  automatic: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  byline: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginRight: -spacing.md,
  },
  who: { flex: 1 },
});
