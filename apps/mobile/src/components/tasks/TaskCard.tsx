import { canWrite, contactLabel, memberName, unique, type Task } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { useRecord } from '../../hooks/useRecord';
import { useToggleTask } from '../../hooks/tasks/useToggleTask';
import { formatMoment } from '../../lib/dates';
import { spacing, type ColourName } from '../../theme';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Tick } from '../Tick';
import { Touchable } from '../Touchable';
import { TaskStatusPill } from './TaskStatusPill';

/** `onItsContact` is for the contact's own screen, which has no need to name them again. */
type Props = { task: Task; now: Date; onItsContact?: boolean };

export function TaskCard(props: Props) {
  const { task, onItsContact } = props;
  const navigation = useNavigation();
  const toggle = useToggleTask();
  const mayEdit = canWrite(useMembership().role);
  const summary = <Summary {...props} />;

  function open() {
    if (mayEdit) navigation.navigate('EditTask', { taskId: task.id });
    else navigation.navigate('ContactDetail', { contactId: task.contact_id });
  }

  if (!mayEdit && onItsContact) return <Card>{summary}</Card>;
  return (
    <Card flush style={styles.card}>
      {mayEdit && (
        <Touchable
          role="checkbox"
          aria-label={`Done: ${task.title}`}
          aria-checked={task.status === 'done'}
          onPress={() => toggle(task)}
          style={styles.tick}
        >
          <Tick checked={task.status === 'done'} />
        </Touchable>
      )}
      <Touchable onPress={open} style={[styles.body, mayEdit && styles.besideTick]}>
        {summary}
      </Touchable>
    </Card>
  );
}

function Summary({ task, now, onItsContact }: Props) {
  const contact = useRecord('contacts', task.contact_id);
  const assignee = useRecord('members', task.assignee_id);
  const isMine = task.assignee_id === useMembership().user.id;
  const isDone = task.status === 'done';
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.titleLine}>
          <Text
            variant="strong"
            colour={isDone ? 'mutedText' : 'text'}
            style={[styles.title, isDone && styles.struckOut]}
          >
            {task.title}
          </Text>
          {task.priority === 'high' && !isDone && <Fact icon="flag" colour="text" words="High" />}
          {task.priority === 'low' && !isDone && <Fact icon="flag-outline" words="Low" />}
        </View>
        {contact && !onItsContact && (
          <Text variant="label" colour={isDone ? 'mutedText' : 'accent'} numberOfLines={1}>
            {unique([contactLabel(contact), contact.company])
              .filter(Boolean)
              .join(' · ')}
          </Text>
        )}
      </View>
      <View style={styles.foot}>
        <View style={styles.facts}>
          <Fact icon="time-outline" words={formatMoment(task.due_at, now)} />
          <Fact icon="person-outline" words={isMine ? 'You' : memberName(assignee)} />
        </View>
        <TaskStatusPill task={task} now={now} />
      </View>
    </View>
  );
}

type FactProps = { icon: IconName; words: string; colour?: ColourName };

function Fact({ icon, words, colour = 'mutedText' }: FactProps) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} colour={colour} />
      <Text variant="detail" colour={colour} style={styles.factWords}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  tick: { paddingTop: 13, paddingLeft: 14, paddingRight: spacing.md },
  body: { flex: 1, padding: 14 },
  besideTick: { paddingLeft: 0 },
  summary: { gap: spacing.sm },
  heading: { gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: 150 },
  struckOut: { textDecorationLine: 'line-through' },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.xs },
  facts: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 1,
  },
  factWords: { flexShrink: 1 },
});
