import { canManage } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { toDay } from '../../lib/dates';
import { describeEvent, groupEvents } from '../../lib/events';
import type { SheetAction } from '../ActionSheet';
import { OptionSheet, type Option } from '../OptionSheet';
import type { SheetProps } from '../Sheet';

/** Null is "No event". With `value` undefined, nothing is ticked. */
type Props = SheetProps & {
  value: string | null | undefined;
  onChange: (eventId: string | null) => void;
};

export function EventSheet(props: Props) {
  const navigation = useNavigation();
  const mayAdd = canManage(useMembership().role);
  const events = useRecords('events');
  const { running, upcoming, past } = groupEvents(events, toDay(useServices().now()));
  const options: Option<string | null>[] = [
    ...[...running, ...upcoming, ...past].map((event) => ({
      value: event.id,
      label: event.name,
      detail: describeEvent(event),
    })),
    {
      value: null,
      label: 'No event',
      detail: events.length === 0 && !mayAdd ? 'An owner or admin can add one.' : undefined,
    },
  ];
  const add: SheetAction = {
    icon: 'add',
    label: 'New event',
    onPress: () => navigation.navigate('EditEvent', {}),
  };
  return (
    <OptionSheet title="Event" {...props} options={options} action={mayAdd ? add : undefined} />
  );
}
