import { canManage, canWrite, memberName } from '@cardhaul/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { ExportSheet } from '../components/contacts/ExportSheet';
import { EmptyState } from '../components/EmptyState';
import { Bars } from '../components/eventSummary/Bars';
import { FigureCards } from '../components/eventSummary/FigureCards';
import { MissingFollowUps } from '../components/eventSummary/MissingFollowUps';
import type { HeaderAction } from '../components/Header';
import { ScrollScreen } from '../components/ScrollScreen';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { Text } from '../components/Text';
import { useMembership } from '../hooks/useMembership';
import { useNow } from '../hooks/useNow';
import { useRecord } from '../hooks/useRecord';
import { useRecords } from '../hooks/useRecords';
import { useRefresh } from '../hooks/useRefresh';
import { useSheet } from '../hooks/useSheet';
import { formatNearbyDay } from '../lib/dates';
import { describeEvent } from '../lib/events';
import { summariseEvent, type EventSummary } from '../lib/eventSummary';
import { plural } from '../lib/plural';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Event summary';

export function EventSummaryScreen({ navigation, route }: ScreenProps<'EventSummary'>) {
  const { eventId } = route.params;
  const { role } = useMembership();
  const event = useRecord('events', eventId);
  const contacts = useRecords('contacts');
  const tasks = useRecords('tasks');
  const refresh = useRefresh();
  const exportSheet = useSheet();
  const summary = useMemo(
    () => summariseEvent(eventId, contacts, tasks),
    [eventId, contacts, tasks],
  );

  if (!event) {
    return (
      <ScrollScreen title={TITLE}>
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title="This event was deleted"
          message="Its contacts are still in the directory."
        />
      </ScrollScreen>
    );
  }

  const contactIds = summary.withoutFollowUp.map(({ id }) => id);
  const assignAll = canWrite(role) && contactIds.length > 0 && (
    <Button
      label={`Assign ${plural(contactIds.length, 'follow-up')}`}
      onPress={() => navigation.navigate('EditTask', { contactIds })}
    />
  );
  const mayExport = canManage(role) && summary.contacts.length > 0;
  const exportAll: HeaderAction = {
    icon: 'share-outline',
    label: 'Export contacts',
    onPress: exportSheet.open,
  };

  return (
    <ScrollScreen
      title={TITLE}
      actions={mayExport ? [exportAll] : []}
      banner={<OfflineBanner />}
      footer={assignAll}
      refresh={refresh}
    >
      <View>
        <Text variant="title">{event.name}</Text>
        <Text colour="mutedText">{describeEvent(event)}</Text>
      </View>
      <Results summary={summary} />
      <ExportSheet {...exportSheet.props} contacts={summary.contacts} />
    </ScrollScreen>
  );
}

function Results({ summary }: { summary: EventSummary }) {
  const members = useRecords('members');
  const now = useNow();
  if (summary.contacts.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="No contacts from this event yet"
        message="Cards scanned while it is the current event are counted here."
      />
    );
  }
  return (
    <>
      <FigureCards summary={summary} />
      <Bars title="By day" counts={summary.byDay} labelOf={(day) => formatNearbyDay(day, now)} />
      <Bars
        title="By teammate"
        counts={summary.byTeammate}
        labelOf={(userId) => memberName(members.find(({ id }) => id === userId))}
      />
      <MissingFollowUps contacts={summary.withoutFollowUp} />
    </>
  );
}
