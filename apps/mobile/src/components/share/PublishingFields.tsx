import { shortWebsite, toSlug, type SharedPage } from '@cardhaul/domain';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FormTextField } from '../FormTextField';
import { RowGroup } from '../RowGroup';
import { SectionTitle } from '../SectionTitle';
import { PublishRow } from './PublishRow';

type Props = { page: SharedPage };

/** The link name and the publish switch, for the form of a `PageForm`. */
export function PublishingFields({ page }: Props) {
  const { control } = useFormContext<Pick<SharedPage, 'slug' | 'published'>>();
  const { field: published } = useController({ control, name: 'published' });
  const slug = useWatch({ control, name: 'slug' });
  const address = shortWebsite(page.link).slice(0, -page.slug.length) + toSlug(slug);
  return (
    <>
      <SectionTitle>Link</SectionTitle>
      <FormTextField
        control={control}
        name="slug"
        label="Link name"
        kind="website"
        hint={
          slug === page.slug ? address : `${address}\nQR codes that you have printed keep working.`
        }
      />
      <RowGroup>
        <PublishRow value={published.value} onChange={published.onChange} />
      </RowGroup>
    </>
  );
}
