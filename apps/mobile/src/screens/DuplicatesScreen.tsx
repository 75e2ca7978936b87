import { canManage } from '@cardhaul/domain';
import { CleanUpList } from '../components/cleanUp/CleanUpList';
import { PairCard } from '../components/cleanUp/PairCard';
import { EmptyState } from '../components/EmptyState';
import { ManagersOnly } from '../components/ManagersOnly';
import { useLikelyDuplicates } from '../hooks/contacts/useLikelyDuplicates';
import { useMembership } from '../hooks/useMembership';
import { plural } from '../lib/plural';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Likely duplicates';

export function DuplicatesScreen({ navigation }: ScreenProps<'Duplicates'>) {
  const { role } = useMembership();
  const pairs = useLikelyDuplicates();
  if (!canManage(role)) return <ManagersOnly title={TITLE} task="merge contacts" />;

  const compare = (firstId: string, secondId: string) =>
    navigation.navigate('MergeContacts', { firstId, secondId });
  return (
    <CleanUpList
      title={TITLE}
      introduction={`${plural(pairs.length, 'pair')} of contacts may be the same person.`}
      data={pairs}
      keyExtractor={({ first, second }) => first.id + second.id}
      renderItem={({ item }) => (
        <PairCard pair={item} onPress={() => compare(item.first.id, item.second.id)} />
      )}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="No likely duplicates"
          message="Contacts that may be the same person will be listed here for you to compare."
        />
      }
    />
  );
}
