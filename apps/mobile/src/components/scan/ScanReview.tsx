import { canWrite } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useScanReview, type ReviewExits } from '../../hooks/scan/useScanReview';
import type { ScanJob } from '../../sync/scans/scanJob';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { ContactFormFields } from '../contactForm/ContactFormFields';
import { MatchCards } from '../contactForm/MatchCards';
import { SaveButtons } from '../contactForm/SaveButtons';
import { FormScreen } from '../FormScreen';
import { TagsField } from '../pickers/TagsField';
import { RoleGate } from '../RoleGate';
import { FieldsToCheck } from './FieldsToCheck';
import { ScanNotes } from './ScanNotes';
import { ScanPhotos } from './ScanPhotos';
import { ScanPills } from './ScanPills';
import { ScanProgress } from './ScanProgress';

type Props = ReviewExits & { scan: ScanJob; saveLabel: string; onAddBack: () => void };

export function ScanReview({ scan, saveLabel, onAddBack, ...exits }: Props) {
  const navigation = useNavigation();
  const { form, reading, save, discard, retry, setTags } = useScanReview(scan, exits);
  const [isManual, setManual] = useState(false);
  const showsForm = isManual || reading !== undefined;

  const unreadFooter = (
    <>
      {scan.state === 'failed' ? (
        <Button label="Retry" icon="refresh" onPress={retry.run} />
      ) : (
        <Button label="Review later" onPress={() => navigation.goBack()} />
      )}
      <Button variant="plain" label="Enter manually" onPress={() => setManual(true)} />
    </>
  );

  return (
    <FormScreen
      title="Review"
      actions={[{ label: 'Discard scan', icon: 'trash-outline', onPress: discard.run }]}
      footer={
        <RoleGate allows={canWrite}>
          {showsForm ? (
            <SaveButtons form={form} label={saveLabel} busy={save.pending} onSave={save.run} />
          ) : (
            unreadFooter
          )}
        </RoleGate>
      }
    >
      <Animated.View entering={FadeInRight} style={styles.card}>
        <ScanPhotos scan={scan} />
        <ScanPills scan={scan} card="this card" onAddBack={onAddBack} />
      </Animated.View>
      {showsForm ? (
        <>
          <MatchCards form={form} onSave={save.run} />
          {reading && <FieldsToCheck control={form.control} read={reading.fields} />}
          <ContactFormFields form={form} reading={reading} />
        </>
      ) : (
        <ScanProgress scan={scan} />
      )}
      <TagsField value={scan.tag_ids} onChange={setTags.run} />
      <ScanNotes scan={scan} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: -spacing.sm },
});
