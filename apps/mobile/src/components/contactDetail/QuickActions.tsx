import { canWrite, type Contact } from '@cardhaul/domain';
import { useNavigation } from '@react-navigation/native';
import { useDetailActions } from '../../hooks/useDetailActions';
import { useMembership } from '../../hooks/useMembership';
import { useSheets } from '../../hooks/useSheets';
import { emailDetails, phoneDetails, websiteDetails } from '../../lib/contactDetails';
import { ActionSheet } from '../ActionSheet';
import { SquareActions, type SquareAction } from '../contacts/SquareActions';

type Props = { contact: Contact };

const WAYS_TO_REACH = [
  { label: 'Call', icon: 'call-outline', detailsOf: phoneDetails },
  { label: 'Email', icon: 'mail-outline', detailsOf: emailDetails },
  { label: 'Website', icon: 'globe-outline', detailsOf: websiteDetails },
] as const;

/** Each goes straight to the contact's only number or address, or asks which of several. */
export function QuickActions({ contact }: Props) {
  const navigation = useNavigation();
  const { role } = useMembership();
  const { open } = useDetailActions();
  const sheets = useSheets();

  const ways = WAYS_TO_REACH.map(({ detailsOf, ...way }) => ({
    ...way,
    details: detailsOf(contact).filter(({ link }) => link),
  }));
  const actions = ways.map(({ details: [first, second], ...way }): SquareAction => ({
    ...way,
    disabled: !first,
    onPress: () => (first && !second ? open(first) : sheets.open(way.label)),
  }));
  const followUp: SquareAction = {
    label: 'Follow up',
    icon: 'checkbox-outline',
    onPress: () => navigation.navigate('EditTask', { contactIds: [contact.id] }),
  };

  return (
    <>
      <SquareActions actions={canWrite(role) ? [...actions, followUp] : actions} />
      {ways.map(({ label, icon, details }) => (
        <ActionSheet
          key={label}
          {...sheets.propsOf(label)}
          title={label}
          actions={details.map((detail) => ({
            icon,
            label: detail.text,
            detail: detail.label === label ? undefined : detail.label,
            onPress: () => open(detail),
          }))}
        />
      ))}
    </>
  );
}
