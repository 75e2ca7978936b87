import {
  canWrite,
  cardFieldsSchema,
  formatPhone,
  normalisePhone,
  type DigitalCard,
} from '@cardhaul/domain';
import { useMemo } from 'react';
import { FormTextField } from '../components/FormTextField';
import { SectionTitle } from '../components/SectionTitle';
import { ImageField } from '../components/share/ImageField';
import { PageForm } from '../components/share/PageForm';
import { usePageEditor } from '../hooks/share/usePageEditor';
import { useSavedQuery } from '../hooks/useSavedQuery';
import { useServices } from '../hooks/useServices';

/** A number typed without a country prefix is from the phone's own country. It is shown spaced. */
const cardSchemaFor = (region: string | undefined) =>
  cardFieldsSchema.overwrite((card) => ({
    ...card,
    phone: card.phone && formatPhone(normalisePhone(card.phone, region) ?? card.phone),
  }));

/** Opened from the Share tab, once that has the card. */
export function EditCardScreen() {
  const { data: card } = useSavedQuery<DigitalCard>('card');
  return card ? <CardForm card={card} /> : null;
}

function CardForm({ card }: { card: DigitalCard }) {
  const { region } = useServices();
  const schema = useMemo(() => cardSchemaFor(region), [region]);
  const editor = usePageEditor('card', card, schema);
  const { control } = editor.form;
  return (
    <PageForm
      title="Edit my card"
      saveLabel="Save card"
      allows={canWrite}
      page={card}
      editor={editor}
    >
      <ImageField
        control={control}
        name="photo_url"
        noun="photo"
        place="portrait"
        uploads={editor.uploads}
      />
      <FormTextField control={control} name="name" label="Name" kind="name" autoComplete="name" />
      <FormTextField control={control} name="title" label="Job title" kind="name" wraps />
      <FormTextField control={control} name="company" label="Company" kind="name" wraps />
      <SectionTitle>How to reach you</SectionTitle>
      <FormTextField control={control} name="phone" label="Phone" kind="phone" autoComplete="tel" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
      />
      <FormTextField control={control} name="website" label="Website" kind="website" />
    </PageForm>
  );
}
