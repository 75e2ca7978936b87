import { unique, type ReadFields } from '@cardhaul/domain';
import { useWatch } from 'react-hook-form';
import type { ContactControl } from '../../hooks/contacts/useContactForm';
import { plural } from '../../lib/plural';
import { doubtsLeft } from '../../lib/scanFields';
import { Notice } from '../Notice';

type Props = { control: ContactControl; read: ReadFields };

/** Says what is amber further down, so that a card with nothing to check needs no scrolling. */
export function FieldsToCheck({ control, read }: Props) {
  const doubts = useWatch({ control, compute: (values) => doubtsLeft(read, values) });
  if (doubts.length === 0) return <Notice tone="success" message="Everything looks right" />;
  return (
    <Notice
      tone="amber"
      message={`${plural(doubts.length, 'field')} to check: ${unique(doubts).join(', ')}`}
    />
  );
}
