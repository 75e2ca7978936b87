import { canWrite, type Contact } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import { useOpenDetail } from '../../hooks/contacts/useOpenDetail';
import { useSheet } from '../../hooks/useSheet';
import { emailDetails, phoneDetails, websiteDetails, type Detail } from '../../lib/contactDetails';
import { ActionSheet } from '../ActionSheet';
import type { IconName } from '../Icon';
import { SquareButton, SquareButtonRow } from '../SquareButton';

type Props = { contact: Contact };

export function QuickActions({ contact }: Props) {
  const navigation = useNavigation();
  const { role } = useMembership();
  return (
    <SquareButtonRow>
      <WayToReach icon="call-outline" label="Call" details={phoneDetails(contact)} />
      <WayToReach icon="mail-outline" label="Email" details={emailDetails(contact)} />
      <WayToReach icon="globe-outline" label="Website" details={websiteDetails(contact)} />
      {canWrite(role) && (
        <SquareButton
          icon="checkbox-outline"
          label="Follow up"
          onPress={() => navigation.navigate('EditTask', { contactIds: [contact.id] })}
        />
      )}
    </SquareButtonRow>
  );
}

type WayProps = { icon: IconName; label: string; details: Detail[] };

/** Goes straight to the contact's only number or address, or asks which of several. */
function WayToReach({ icon, label, details }: WayProps) {
  const open = useOpenDetail();
  const sheet = useSheet();
  const choices = details.filter(({ link }) => link);
  const [first, second] = choices;
  return (
    <>
      <SquareButton
        icon={icon}
        label={label}
        disabled={!first}
        onPress={first && !second ? () => open(first) : sheet.open}
      />
      <ActionSheet
        {...sheet.props}
        title={label}
        actions={choices.map((detail) => ({
          icon,
          label: detail.text,
          detail: detail.label === label ? undefined : detail.label,
          onPress: () => open(detail),
        }))}
      />
    </>
  );
}
