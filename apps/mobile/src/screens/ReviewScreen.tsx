import { ScanReview } from '../components/scan/ScanReview';
import { Screen } from '../components/Screen';
import { useScan } from '../hooks/scan/useScan';
import { useScans } from '../hooks/scan/useScans';
import { useToast } from '../hooks/useToast';
import { nextToReview } from '../lib/pile';
import type { ScreenProps } from '../navigation/routes';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { scanId, fromPile } = route.params;
  const scan = useScan(scanId);
  const pile = useScans();
  const toast = useToast();
  // Only for the moment between saving or discarding the scan and moving on.
  if (!scan) return <Screen title="Review">{null}</Screen>;

  const next = fromPile ? nextToReview(pile, scan) : undefined;
  const moveOn = () => (next ? navigation.setParams({ scanId: next.id }) : navigation.goBack());

  function showSaved(contactId: string) {
    if (!fromPile) return navigation.replace('ContactDetail', { contactId });
    toast('Contact saved');
    moveOn();
  }

  return (
    <ScanReview
      key={scanId}
      scan={scan}
      saveLabel={next ? 'Save and next' : 'Save contact'}
      onSaved={showSaved}
      onDiscarded={moveOn}
      onAddBack={() => navigation.popTo('Tabs', { screen: 'Scan', params: { backOf: scanId } })}
    />
  );
}
