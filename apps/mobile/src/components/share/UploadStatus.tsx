import { StyleSheet, View } from 'react-native';
import type { Upload } from '../../hooks/share/useUploads';
import { spacing } from '../../theme';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

type Props = { upload: Upload | undefined };

/** Shows nothing once the server has the file. */
export function UploadStatus({ upload }: Props) {
  switch (upload?.state) {
    case 'sending':
      return (
        <View style={styles.progress}>
          <ProgressBar value={upload.shareSent} label="Uploading" />
          <Text variant="caption" colour="mutedText">
            Uploading… {Math.round(upload.shareSent * 100)}%
          </Text>
        </View>
      );
    case 'waiting':
      return <Notice icon="cloud-offline-outline" message="Not uploaded yet. Trying again…" />;
    case 'refused':
      return <Notice tone="danger" title="This file can't be used" message={upload.reason} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
