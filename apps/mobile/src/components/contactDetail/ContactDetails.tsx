import { memberName, type Contact, type ContactSource } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecord';
import { useRecords } from '../../hooks/useRecords';
import { cardDetails, customDetails } from '../../lib/contactDetails';
import { sortFields } from '../../lib/customFields';
import { formatMoment } from '../../lib/dates';
import { describeEvent } from '../../lib/events';
import type { IconName } from '../Icon';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { DetailLine } from './DetailLine';

type Props = { contact: Contact };

const ORIGINS: Record<ContactSource, { icon: IconName; verb: string }> = {
  card: { icon: 'scan-outline', verb: 'Scanned' },
  badge: { icon: 'qr-code-outline', verb: 'Badge scanned' },
  manual: { icon: 'create-outline', verb: 'Added' },
};

export function ContactDetails({ contact }: Props) {
  const navigation = useNavigation();
  const now = useNow();
  const fields = sortFields(useRecords('fields'));
  const event = useRecord('events', contact.event_id);
  const owner = useRecord('members', contact.owner_id);
  const origin = ORIGINS[contact.source];
  return (
    <>
      <RowGroup>
        {cardDetails(contact).map((detail, place) => (
          <DetailLine key={place} detail={detail} copyable />
        ))}
      </RowGroup>
      <RowGroup title="Custom fields">
        {customDetails(contact, fields).map((detail, place) => (
          <DetailLine key={place} detail={detail} />
        ))}
      </RowGroup>
      <RowGroup title="How you met">
        {event && (
          <Row
            icon="calendar-outline"
            label={event.name}
            detail={describeEvent(event)}
            onPress={() => navigation.navigate('EventSummary', { eventId: event.id })}
          />
        )}
        <Row
          icon={origin.icon}
          label={`${origin.verb} by ${memberName(owner)}`}
          detail={formatMoment(contact.created_at, now)}
        />
      </RowGroup>
    </>
  );
}
