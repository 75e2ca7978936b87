import { LIMITS, canManage, contactLabel, isDuplicate } from '@cardhaul/domain';
import type { ContactForm } from '../../hooks/contacts/useContactForm';
import { useFormMatches } from '../../hooks/contacts/useFormMatches';
import { useMembership } from '../../hooks/useMembership';
import type { SaveChoice } from '../../lib/contactForm';
import { Button } from '../Button';
import { Text } from '../Text';

type Props = {
  form: ContactForm;
  label: string;
  busy: boolean;
  onSave: (choice: SaveChoice) => void;
};

/** Saves a new contact, or offers to merge it when the directory already has the person. */
export function SaveButtons({ form, label, busy, onSave }: Props) {
  const { role } = useMembership();
  const matches = useFormMatches(form);
  const duplicate = matches.find(isDuplicate)?.contact;
  const saveAsNew = () =>
    onSave({ distinct_from: matches.slice(0, LIMITS.lookAlikes).map(({ contact }) => contact.id) });

  if (!duplicate) return <Button label={label} busy={busy} onPress={saveAsNew} />;
  return (
    <>
      <Text variant="detail" colour="mutedText" centred numberOfLines={1}>
        Matches {contactLabel(duplicate)}
      </Text>
      <Button
        label="Merge into existing"
        icon="git-merge-outline"
        busy={busy}
        onPress={() => onSave({ merge_into: duplicate.id })}
      />
      {canManage(role) && (
        <Button variant="plain" label="Save as new" disabled={busy} onPress={saveAsNew} />
      )}
    </>
  );
}
