import { canWrite } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useMembership } from '../../hooks/useMembership';
import { useSheet } from '../../hooks/useSheet';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { CurrentEventSheet } from '../pickers/CurrentEventSheet';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function PhoneRows() {
  const navigation = useNavigation();
  const mayScan = canWrite(useMembership().role);
  const { event } = useCurrentEvent();
  const sheet = useSheet();
  const { waitingChanges, waitingScans, notSaved } = useSyncStatus();
  const unsentCount = waitingChanges + waitingScans + notSaved;
  return (
    <>
      <RowGroup title="This phone">
        {mayScan && (
          <Row
            icon="location-outline"
            label="Current event"
            detail={event?.name ?? 'No event'}
            onPress={sheet.open}
          />
        )}
        {(mayScan || unsentCount > 0) && (
          <Row
            icon={unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
            label="Unsent work"
            value={unsentCount > 0 ? String(unsentCount) : 'None'}
            onPress={() => navigation.navigate('Unsent')}
          />
        )}
      </RowGroup>
      <CurrentEventSheet {...sheet.props} />
    </>
  );
}
