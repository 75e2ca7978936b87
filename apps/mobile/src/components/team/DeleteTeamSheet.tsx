import { useForm } from 'react-hook-form';
import { useMembership } from '../../hooks/useMembership';
import { useRecords } from '../../hooks/useRecords';
import { useSubmit } from '../../hooks/useSubmit';
import { useTeamChanges } from '../../hooks/team/useTeamChanges';
import { plural } from '../../lib/plural';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Notice } from '../Notice';
import { Sheet, type SheetProps } from '../Sheet';

type Props = Omit<SheetProps, 'title'> & { onDeleted?: () => void };

export function DeleteTeamSheet({ onDeleted, ...sheet }: Props) {
  return (
    <Sheet {...sheet} title="Delete this team?">
      <Confirmation onDeleted={onDeleted} />
    </Sheet>
  );
}

// Lives only while the sheet is open, so that the name has to be typed afresh each time.
function Confirmation({ onDeleted }: Pick<Props, 'onDeleted'>) {
  const { team } = useMembership();
  const contactCount = useRecords('contacts').length;
  const contacts = contactCount > 1 ? plural(contactCount, 'contact') : 'contacts';
  const { deleteTeam } = useTeamChanges();
  const form = useForm({ defaultValues: { name: '' } });
  const deletion = useSubmit(form, 'name', async ({ name }) => {
    await deleteTeam(name);
    onDeleted?.();
  });
  return (
    <>
      <Notice
        tone="danger"
        title="This can't be undone"
        message={`Everyone loses the team's ${contacts}, its notes, tasks and photos, and its booth page.`}
      />
      <FormTextField
        control={form.control}
        name="name"
        kind="name"
        label={`Type “${team.name}” to confirm`}
      />
      <Button
        variant="danger"
        label="Delete team for good"
        disabled={!form.formState.isDirty}
        busy={deletion.pending}
        onPress={deletion.run}
      />
    </>
  );
}
