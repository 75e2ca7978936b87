import { Button } from '../components/Button';
import { EntryScreen } from '../components/entry/EntryScreen';
import { AccountLinks } from '../components/entry/AccountLinks';
import { FormTextField } from '../components/FormTextField';
import { Segments } from '../components/Segments';
import { useTeamChoiceForm } from '../hooks/team/useTeamChoiceForm';

/** `inviteCode` comes from a link, and is only filled in: joining always takes a tap. */
type Props = { inviteCode: string | null };

const WAYS = [
  { value: 'create', label: 'Create' },
  { value: 'join', label: 'Join' },
] as const;

const CHOICE = {
  title: 'Create or join a team',
  message: 'Every card you scan goes into its shared directory.',
};
const INVITATION = {
  title: 'Join this team?',
  message:
    'Its members will see your name, your email and the cards you scan. Join only if you know who sent the link.',
};

export function TeamChoiceScreen({ inviteCode }: Props) {
  const { control, way, chooseWay, submit } = useTeamChoiceForm(inviteCode);
  const lastField = { control, returnKeyType: 'go', onSubmitEditing: () => submit.run() } as const;
  return (
    <EntryScreen compact {...(inviteCode && way === 'join' ? INVITATION : CHOICE)}>
      <Segments options={WAYS} value={way} onChange={chooseWay} />
      <FormTextField
        control={control}
        name="display_name"
        label="Your name"
        kind="name"
        autoComplete="name"
      />
      {way === 'create' && (
        <FormTextField
          {...lastField}
          name="name"
          label="Team name"
          kind="name"
          placeholder="Such as your company"
        />
      )}
      {way === 'join' && (
        <FormTextField
          {...lastField}
          name="invite_code"
          label="Invite code"
          placeholder="From your team's admin"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <Button
        label={way === 'create' ? 'Create team' : 'Join team'}
        busy={submit.pending}
        onPress={submit.run}
      />
      <AccountLinks />
    </EntryScreen>
  );
}
