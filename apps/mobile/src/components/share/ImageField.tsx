import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { Uploads } from '../../hooks/share/useUploads';
import { pickPhotos } from '../../lib/pickPhotos';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PageImage, type ImagePlace } from './PageImage';
import { UploadStatus } from './UploadStatus';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Such as "logo". */
  noun: string;
  place: ImagePlace;
  uploads: Uploads;
};

export function ImageField<Values extends FieldValues, Output>({
  control,
  name,
  noun,
  place,
  uploads,
}: Props<Values, Output>) {
  const { photos, dialogs } = useServices();
  const { field } = useController({ control, name });
  const url: string | null = field.value;
  const upload = url ? uploads.byUrl[url] : undefined;

  function replaceWith(newUrl: string | null) {
    uploads.cancel(url);
    field.onChange(newUrl);
  }

  const choose = useAction(`Couldn't add the ${noun}`, async () => {
    const [photo] = await pickPhotos({ photos, dialogs }, 1);
    if (!photo) return;
    // Resizing makes a JPEG, in which a logo's transparent background would turn black.
    const mayBeTransparent = /\.(png|webp)$/i.test(photo.uri);
    replaceWith(uploads.add(mayBeTransparent ? photo.uri : await photos.resize(photo)));
  });

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <PageImage url={url} localUri={upload?.uri} place={place} />
        <View style={styles.choose}>
          <Button
            variant="plain"
            label={`${url ? 'Change' : 'Add'} ${noun}`}
            busy={choose.pending}
            onPress={choose.run}
          />
        </View>
        {url && (
          <IconButton
            icon="close-circle-outline"
            colour="mutedText"
            label={`Remove ${noun}`}
            onPress={() => replaceWith(null)}
          />
        )}
      </View>
      <UploadStatus upload={upload} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  choose: { flex: 1, alignItems: 'flex-start' },
});
