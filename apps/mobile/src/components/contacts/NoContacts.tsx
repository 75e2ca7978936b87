import { canManage, canWrite } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import type { ContactListState } from '../../hooks/contacts/useContactList';
import { useMembership } from '../../hooks/useMembership';
import { AfterFirstLoad } from '../AfterFirstLoad';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';

type Props = { list: ContactListState };

/** Why the list is empty, and what to do about it. */
export function NoContacts({ list }: Props) {
  if (list.total > 0)
    return list.isIndexing ? <Loading label="Searching…" /> : <NoMatches list={list} />;
  return (
    <AfterFirstLoad subject="contacts">
      <NoneYet />
    </AfterFirstLoad>
  );
}

function NoMatches({ list }: Props) {
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No contacts match"
      message={
        list.isFiltering
          ? 'Try fewer filters.'
          : 'Try a name, company, email, phone, tag or a word from a note.'
      }
    >
      <Button variant="secondary" label="Show all contacts" onPress={list.showAll} />
    </EmptyState>
  );
}

function NoneYet() {
  const navigation = useNavigation();
  const { role } = useMembership();
  if (!canWrite(role)) {
    return (
      <EmptyState
        icon="id-card-outline"
        title="No contacts yet"
        message="Cards appear here as your teammates scan them."
      />
    );
  }
  return (
    <EmptyState
      icon="id-card-outline"
      title="No contacts yet — scan your first card"
      message="Every card that anyone in the team scans lands here."
    >
      <Button
        icon="scan-outline"
        label="Scan a card"
        onPress={() => navigation.navigate('Tabs', { screen: 'Scan' })}
      />
      {canManage(role) && (
        <Button
          variant="plain"
          label="Invite your team"
          onPress={() => navigation.navigate('Invite')}
        />
      )}
    </EmptyState>
  );
}
