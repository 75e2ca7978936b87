import { canWrite } from '@cardhaul/domain';
import { useRecord } from '../../hooks/useRecord';
import { useNewTaskForm } from '../../hooks/tasks/useTaskForm';
import { plural } from '../../lib/plural';
import { Button } from '../Button';
import { Card } from '../Card';
import { ContactRow } from '../contacts/ContactRow';
import { FormScreen } from '../FormScreen';
import { Notice } from '../Notice';
import { RoleGate } from '../RoleGate';
import { ContactField } from './ContactField';
import { TaskFields } from './TaskFields';

/** With no contacts given, the form asks for one. */
type Props = { contactIds: string[] };

export function NewTaskForm({ contactIds }: Props) {
  const { control, save } = useNewTaskForm(contactIds);
  const count = contactIds.length;
  const onlyContact = useRecord('contacts', count === 1 ? contactIds[0] : null);
  return (
    <FormScreen
      title={count > 1 ? 'New tasks' : 'New task'}
      footer={
        <RoleGate allows={canWrite}>
          <Button
            label={count > 1 ? `Save ${plural(count, 'task')}` : 'Save task'}
            busy={save.pending}
            onPress={save.run}
          />
        </RoleGate>
      }
    >
      {count === 0 && <ContactField control={control} />}
      {onlyContact && (
        <Card flush>
          <ContactRow contact={onlyContact} />
        </Card>
      )}
      {count > 1 && (
        <Notice
          tone="accent"
          icon="people"
          message={`Each of these ${plural(count, 'contact')} gets a task of their own.`}
        />
      )}
      <TaskFields control={control} />
    </FormScreen>
  );
}
