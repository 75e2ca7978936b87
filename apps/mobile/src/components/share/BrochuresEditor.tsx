import { LIMITS, TOO_MANY_BROCHURES, formatFileSize, type BoothFields } from '@cardhaul/domain';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { PickedPdf } from '../../device/documents';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { Uploads } from '../../hooks/share/useUploads';
import { spacing } from '../../theme';
import { FormTextField } from '../FormTextField';
import { IconButton } from '../IconButton';
import { RowGroup } from '../RowGroup';
import { AddRow } from './AddRow';
import { UploadStatus } from './UploadStatus';

type Props = { uploads: Uploads };

const LARGEST_BROCHURE = formatFileSize(LIMITS.brochureBytes);

/** "Price_list 2027.pdf" is first called "Price list 2027". */
const titleOf = (pdf: PickedPdf) => pdf.name.replace(/\.pdf$/i, '').replaceAll('_', ' ');

export function BrochuresEditor({ uploads }: Props) {
  const { documents } = useServices();
  const { control } = useFormContext<BoothFields>();
  const { fields, append, remove } = useFieldArray({ control, name: 'brochures' });
  const room = LIMITS.brochuresPerBooth - fields.length;

  const add = useAction("Couldn't add a brochure", async () => {
    const picked = await documents.pickPdfs();
    const fitting = picked.filter((pdf) => pdf.bytes <= LIMITS.brochureBytes);
    const added = fitting.slice(0, room).map((pdf) => ({
      title: titleOf(pdf),
      pdf_url: uploads.add(pdf.uri),
      size_bytes: pdf.bytes,
    }));
    append(added, { shouldFocus: false });

    const tooLarge = picked.find((pdf) => !fitting.includes(pdf));
    if (tooLarge)
      throw new Error(`${tooLarge.name} is over ${LARGEST_BROCHURE}. Export a smaller PDF.`);
    if (fitting.length > room) throw new Error(TOO_MANY_BROCHURES);
  });

  function removeBrochure(index: number, url: string) {
    uploads.cancel(url);
    remove(index);
  }

  return (
    <RowGroup
      title="Brochures"
      footnote={`Up to ${LIMITS.brochuresPerBooth} PDFs of ${LARGEST_BROCHURE} each.`}
    >
      {fields.map(({ id, pdf_url, size_bytes }, index) => (
        <View key={id} style={styles.brochure}>
          <FormTextField
            control={control}
            name={`brochures.${index}.title`}
            label={`Brochure ${index + 1} · ${formatFileSize(size_bytes)}`}
            accessory={
              <IconButton
                icon="trash-outline"
                colour="danger"
                size={20}
                label={`Remove brochure ${index + 1}`}
                onPress={() => removeBrochure(index, pdf_url)}
              />
            }
          />
          <UploadStatus upload={uploads.byUrl[pdf_url]} />
        </View>
      ))}
      <AddRow label="Add a brochure" disabled={room <= 0} onPress={add.run} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  brochure: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
