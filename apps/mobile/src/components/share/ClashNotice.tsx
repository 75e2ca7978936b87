import type { Clash } from '../../lib/combinePageEdits';
import { Notice } from '../Notice';

type Props = { clash: Clash; onTakeTheirs: () => void };

/** Where a field's own name is not what people call it. */
const FIELD_NOUNS: Record<string, string> = {
  slug: 'link name',
  title: 'job title',
  company_name: 'company name',
  photo_url: 'photo',
  logo_url: 'logo',
  sections: 'items',
};

function describeTheirs({ field, theirValue }: Clash): string {
  if (typeof theirValue !== 'string' || !theirValue) return 'There, it was removed.';
  return field.endsWith('_url') ? 'There, another one was chosen.' : `“${theirValue}”`;
}

export function ClashNotice({ clash, onTakeTheirs }: Props) {
  const title = `Another phone also changed the ${FIELD_NOUNS[clash.field] ?? clash.field}`;
  if (Array.isArray(clash.theirValue)) {
    const message = 'Both sets of changes are below. Remove any that you no longer want.';
    return <Notice tone="amber" title={title} message={message} />;
  }
  const action = { label: 'Use that instead', onPress: onTakeTheirs };
  return <Notice tone="amber" title={title} message={describeTheirs(clash)} action={action} />;
}
