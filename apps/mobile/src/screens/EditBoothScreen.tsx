import { boothFieldsSchema, canManage, type BoothPage } from '@cardhaul/domain';
import { FormTextField } from '../components/FormTextField';
import { BrochuresEditor } from '../components/share/BrochuresEditor';
import { ImageField } from '../components/share/ImageField';
import { ItemsEditor } from '../components/share/ItemsEditor';
import { PageForm } from '../components/share/PageForm';
import { usePageEditor } from '../hooks/share/usePageEditor';
import { useSavedQuery } from '../hooks/useSavedQuery';

/** Opened from the Share tab, once that has the booth. */
export function EditBoothScreen() {
  const { data: booth } = useSavedQuery<BoothPage>('booth');
  return booth ? <BoothForm booth={booth} /> : null;
}

function BoothForm({ booth }: { booth: BoothPage }) {
  const editor = usePageEditor('booth', booth, boothFieldsSchema);
  const { form, uploads } = editor;
  return (
    <PageForm
      title="Edit booth"
      saveLabel="Save booth"
      allows={canManage}
      page={booth}
      editor={editor}
    >
      <ImageField
        control={form.control}
        name="logo_url"
        noun="logo"
        place="logo"
        uploads={uploads}
      />
      <FormTextField
        control={form.control}
        name="company_name"
        label="Company name"
        kind="name"
        wraps
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="What you do, and where to find your stand"
        multiline
      />
      <ItemsEditor uploads={uploads} />
      <BrochuresEditor uploads={uploads} />
    </PageForm>
  );
}
