import { canWrite, type Task } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import { useRecord } from '../../hooks/useRecord';
import { useEditTaskForm } from '../../hooks/tasks/useTaskForm';
import { Button } from '../Button';
import { Card } from '../Card';
import { ContactRow } from '../contacts/ContactRow';
import { FormScreen } from '../FormScreen';
import { Icon } from '../Icon';
import { RoleGate } from '../RoleGate';
import { TaskFields } from './TaskFields';

type Props = { task: Task };

export function EditTaskForm({ task }: Props) {
  const navigation = useNavigation();
  const { control, save, toggle, remove } = useEditTaskForm(task);
  const contact = useRecord('contacts', task.contact_id);
  const mayEdit = canWrite(useMembership().role);
  const isDone = task.status === 'done';
  return (
    <FormScreen
      title="Task"
      actions={
        mayEdit ? [{ icon: 'trash-outline', label: 'Delete task', onPress: remove.run }] : []
      }
      footer={
        <RoleGate allows={canWrite}>
          <Button label="Save task" busy={save.pending} onPress={save.run} />
        </RoleGate>
      }
    >
      {contact && (
        <Card flush>
          <ContactRow
            contact={contact}
            onPress={({ id }) => navigation.navigate('ContactDetail', { contactId: id })}
            trailing={<Icon name="chevron-forward" size={18} colour="outline" />}
          />
        </Card>
      )}
      <TaskFields control={control} />
      {mayEdit && (
        <Button
          variant="secondary"
          icon={isDone ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
          label={isDone ? 'Reopen task' : 'Mark as done'}
          onPress={toggle.run}
        />
      )}
    </FormScreen>
  );
}
