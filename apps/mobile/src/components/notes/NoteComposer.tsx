import { LIMITS } from '@cardhaul/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { useVoiceRecorder, type Recording } from '../../hooks/notes/useVoiceRecorder';
import { inputText, sizes, spacing, textGrowth, type Theme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RecordingBar } from './RecordingBar';
import { RoundButton } from './RoundButton';

/** Unsaved text and sound are handed over as the composer closes, so both must work after that. */
type Props = {
  onText: (text: string) => Promise<unknown>;
  onVoice: (recording: Recording) => Promise<unknown>;
};

export function NoteComposer({ onText, onVoice }: Props) {
  const { colours } = useTheme();
  const styles = useStyles(stylesFor);
  const { links } = useServices();
  const recorder = useVoiceRecorder(onVoice);
  const [draft, setDraft] = useState('');
  const text = draft.trim();

  const save = useAction("Couldn't save the note", async () => {
    if (text) await onText(text);
    setDraft('');
  });
  const onClose = useEffectEvent(() => save.run());
  useEffect(() => () => onClose(), []);

  if (recorder.seconds !== null) {
    return (
      <RecordingBar
        seconds={recorder.seconds}
        onSave={recorder.finish}
        onDiscard={recorder.cancel}
      />
    );
  }
  return (
    <View>
      <View style={styles.composer}>
        <TextInput
          accessibilityLabel="Add a note"
          placeholder="Add a note"
          placeholderTextColor={colours.mutedText}
          cursorColor={colours.accent}
          multiline
          numberOfLines={draft ? undefined : 1}
          maxLength={LIMITS.noteText}
          maxFontSizeMultiplier={textGrowth.content}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        {text ? (
          <RoundButton icon="arrow-up" label="Save note" onPress={save.run} />
        ) : (
          <RoundButton
            icon="mic"
            label="Record voice note"
            disabled={recorder.isDenied}
            onPress={recorder.start}
          />
        )}
      </View>
      {recorder.isDenied && !text && (
        <Touchable onPress={() => void links.openSettings()} style={styles.reason}>
          <Text variant="caption" colour="mutedText" centred>
            Voice notes need the microphone.{' '}
            <Text variant="caption" colour="accent">
              Open Settings
            </Text>
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    input: {
      ...inputText,
      minHeight: sizes.target,
      maxHeight: 132,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: sizes.target / 2,
      backgroundColor: colours.mutedSurface,
      color: colours.text,
    },
    reason: { minHeight: sizes.target, justifyContent: 'center', marginBottom: -spacing.md },
  });
