import type { TaskPriority } from '@cardhaul/domain';
import { useController, type Control } from 'react-hook-form';
import { useNow } from '../../hooks/useNow';
import { toDay } from '../../lib/dates';
import { quickDueTimes, type TaskFormValues } from '../../lib/taskForm';
import { DateField } from '../DateField';
import { Field } from '../Field';
import { FormTextField } from '../FormTextField';
import { Segments, type Segment } from '../Segments';
import { AssigneeField } from './AssigneeField';
import { QuickChoices } from './QuickChoices';

type Props = { control: Control<TaskFormValues> };

const COMMON_TITLES = ['Follow up', 'Call', 'Send a quote', 'Book a demo', 'Send the brochure'].map(
  (title) => ({ label: title, value: title }),
);

const PRIORITIES: Segment<TaskPriority>[] = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
];

export function TaskFields({ control }: Props) {
  const now = useNow();
  const { field: title } = useController({ control, name: 'title' });
  const { field: assignee } = useController({ control, name: 'assignee_id' });
  const { field: due, fieldState: dueState } = useController({ control, name: 'due_at' });
  const { field: priority } = useController({ control, name: 'priority' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        wraps
      />
      <QuickChoices choices={COMMON_TITLES} value={title.value} onChange={title.onChange} />
      <DateField
        label="Due"
        mode="datetime"
        earliest={toDay(now)}
        value={due.value}
        error={dueState.error?.message}
        onChange={due.onChange}
      />
      <QuickChoices choices={quickDueTimes(now)} value={due.value} onChange={due.onChange} />
      <AssigneeField value={assignee.value} onChange={assignee.onChange} />
      <Field label="Priority">
        <Segments
          role="radio"
          options={PRIORITIES}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
    </>
  );
}
