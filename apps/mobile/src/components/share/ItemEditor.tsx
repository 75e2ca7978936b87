import type { BoothFields } from '@cardhaul/domain';
import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { Uploads } from '../../hooks/share/useUploads';
import { spacing } from '../../theme';
import { FormTextField } from '../FormTextField';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { ImageField } from './ImageField';
import { PageImage } from './PageImage';

type Props = {
  index: number;
  noun: string;
  uploads: Uploads;
  /** Each is left out at its end of the list. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove: () => void;
};

/** One item of the booth: a row that opens into its fields. */
export function ItemEditor({ index, noun, uploads, onMoveUp, onMoveDown, onRemove }: Props) {
  const name = `sections.${index}` as const;
  const { dialogs } = useServices();
  const { control } = useFormContext<BoothFields>();
  const { errors } = useFormState({ control, name });
  const [title, imageUrl] = useWatch({ control, name: [`${name}.title`, `${name}.image_url`] });
  const [isOpen, setIsOpen] = useState(!title);

  const upload = imageUrl ? uploads.byUrl[imageUrl] : undefined;
  const hasProblem = Boolean(errors.sections?.[index]) || upload?.state === 'refused';
  if (hasProblem && !isOpen) setIsOpen(true);

  async function remove() {
    const question = { title: `Remove “${title}”?`, confirmLabel: 'Remove', destructive: true };
    if (title && !(await dialogs.confirm(question))) return;
    uploads.cancel(imageUrl);
    onRemove();
  }

  return (
    <View>
      <Row
        label={title || `New ${noun}`}
        leading={!isOpen && <PageImage url={imageUrl} localUri={upload?.uri} place="smallItem" />}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.fields}>
          <FormTextField control={control} name={`${name}.title`} label="Title" />
          <FormTextField control={control} name={`${name}.text`} label="Text" multiline />
          <ImageField
            control={control}
            name={`${name}.image_url`}
            noun="image"
            place="smallItem"
            uploads={uploads}
          />
          <View style={styles.tools}>
            <IconButton
              icon="arrow-up"
              label="Move up"
              disabled={!onMoveUp}
              onPress={() => onMoveUp?.()}
            />
            <IconButton
              icon="arrow-down"
              label="Move down"
              disabled={!onMoveDown}
              onPress={() => onMoveDown?.()}
            />
            <IconButton
              icon="trash-outline"
              colour="danger"
              label={`Remove ${noun}`}
              onPress={() => void remove()}
              style={styles.remove}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tools: { flexDirection: 'row' },
  remove: { marginLeft: 'auto' },
});
