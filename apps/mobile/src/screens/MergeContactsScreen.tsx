import { canManage } from '@cardhaul/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Comparison } from '../components/cleanUp/Comparison';
import { KeepChoice } from '../components/cleanUp/KeepChoice';
import { EmptyState } from '../components/EmptyState';
import { ManagersOnly } from '../components/ManagersOnly';
import { ScrollScreen } from '../components/ScrollScreen';
import { Text } from '../components/Text';
import { useMembership } from '../hooks/useMembership';
import { useMergeActions } from '../hooks/contacts/useMergeActions';
import { useRecord } from '../hooks/useRecord';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

const TITLE = 'Compare contacts';

export function MergeContactsScreen({ navigation, route }: ScreenProps<'MergeContacts'>) {
  const { role } = useMembership();
  const first = useRecord('contacts', route.params.firstId);
  const second = useRecord('contacts', route.params.secondId);
  const [keepsFirst, setKeepsFirst] = useState(true);
  const { merge, keepBoth } = useMergeActions(() => navigation.goBack());

  if (!canManage(role)) return <ManagersOnly title={TITLE} task="merge contacts" />;
  if (!first || !second || first.id === second.id) {
    return (
      <ScrollScreen title={TITLE}>
        {!merge.pending && (
          <EmptyState
            icon="git-merge-outline"
            title="Nothing left to merge"
            message="A teammate has merged or deleted one of these contacts."
          />
        )}
      </ScrollScreen>
    );
  }

  const [kept, other] = keepsFirst ? [first, second] : [second, first];
  return (
    <ScrollScreen
      title={TITLE}
      footer={
        <>
          <Button label="Merge contacts" onPress={() => merge.run(kept, other)} />
          <Button
            variant="plain"
            label="Not the same person"
            onPress={() => keepBoth.run(kept, other)}
          />
        </>
      }
    >
      <Text variant="detail" colour="mutedText">
        Choose the one to keep. It gains the other's details, photos, notes and tasks.
      </Text>
      <View role="radiogroup" style={styles.choices}>
        <KeepChoice contact={first} kept={keepsFirst} onPress={() => setKeepsFirst(true)} />
        <KeepChoice contact={second} kept={!keepsFirst} onPress={() => setKeepsFirst(false)} />
      </View>
      <Comparison first={first} second={second} keepsFirst={keepsFirst} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', gap: spacing.sm } });
