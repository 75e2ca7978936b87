import { canWrite, type Contact } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { Button } from '../Button';
import { ContactRow } from '../contacts/ContactRow';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';

type Props = { contacts: Contact[] };

const PAGE = 20;

export function MissingFollowUps({ contacts }: Props) {
  const navigation = useNavigation();
  const mayAssign = canWrite(useMembership().role);
  const [shownCount, setShownCount] = useState(PAGE);

  function open({ id }: Contact) {
    if (mayAssign) navigation.navigate('EditTask', { contactIds: [id] });
    else navigation.navigate('ContactDetail', { contactId: id });
  }

  if (contacts.length === 0)
    return <Notice tone="success" message="Every contact has a follow-up." />;
  return (
    <RowGroup title={`No follow-up yet · ${contacts.length}`}>
      {contacts.slice(0, shownCount).map((contact) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          onPress={open}
          trailing={mayAssign && <Icon name="add-circle" size={26} colour="accent" />}
        />
      ))}
      {contacts.length > shownCount && (
        <Button
          variant="plain"
          label="Show more"
          onPress={() => setShownCount(shownCount + PAGE)}
        />
      )}
    </RowGroup>
  );
}
