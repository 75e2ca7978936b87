import { canWrite } from '@cardhaul/domain';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { RoleGate } from '../components/RoleGate';
import { PileList } from '../components/scan/PileList';
import { Screen } from '../components/Screen';
import { ScrollScreen } from '../components/ScrollScreen';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { usePile } from '../hooks/scan/usePile';
import type { PileEntry } from '../lib/pile';
import { plural } from '../lib/plural';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Scan pile';

export function PileScreen({ navigation }: ScreenProps<'Pile'>) {
  const { entries, ready, needingLook, saveReady } = usePile();
  const [firstToLookAt] = needingLook;
  const open = ({ scan }: PileEntry) =>
    navigation.navigate('Review', { scanId: scan.id, fromPile: true });

  if (entries.length === 0) {
    return (
      <ScrollScreen title={TITLE} banner={<OfflineBanner />}>
        <EmptyState
          icon="checkmark-done-outline"
          title="The pile is clear"
          message="Cards you scan wait here until you save them."
        >
          <Button
            label="Scan a card"
            icon="scan-outline"
            onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
          />
          <Button
            variant="plain"
            label="See contacts"
            onPress={() => navigation.popTo('Tabs', { screen: 'Contacts' })}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const footer = (ready.length > 0 || firstToLookAt) && (
    <RoleGate allows={canWrite}>
      {ready.length > 0 && (
        <Button
          label={`Save all that look right (${ready.length})`}
          busy={saveReady.pending}
          onPress={saveReady.run}
        />
      )}
      {firstToLookAt && (
        <Button
          variant={ready.length > 0 ? 'secondary' : 'primary'}
          label={`Review ${plural(needingLook.length, 'card')}`}
          onPress={() => open(firstToLookAt)}
        />
      )}
    </RoleGate>
  );
  return (
    <Screen title={TITLE} banner={<OfflineBanner />} footer={footer}>
      <PileList entries={entries} onOpen={open} />
    </Screen>
  );
}
