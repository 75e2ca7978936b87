import { isUsedUp, type Plan } from '@cardhaul/domain';
import { Button } from '../components/Button';
import { ManagersOnly } from '../components/ManagersOnly';
import { Notice } from '../components/Notice';
import { ScrollScreen } from '../components/ScrollScreen';
import { CodePass } from '../components/share/CodePass';
import { LinkButtons } from '../components/share/LinkButtons';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { InviteCode } from '../components/team/InviteCode';
import { Text } from '../components/Text';
import { useAction } from '../hooks/useAction';
import { useMembership } from '../hooks/useMembership';
import { useSavedQuery } from '../hooks/useSavedQuery';
import { useServices } from '../hooks/useServices';
import { useTeamChanges } from '../hooks/team/useTeamChanges';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Invite people';

const RENEW_QUESTION = {
  title: 'Renew the invite code?',
  message:
    'The code, link and QR code that you have handed out stop working. Everyone in the team stays in it.',
  confirmLabel: 'Renew',
};

export function InviteScreen({ navigation }: ScreenProps<'Invite'>) {
  const { apiUrl, dialogs } = useServices();
  const { team } = useMembership();
  const { renewInviteCode } = useTeamChanges();
  const plan = useSavedQuery<Plan>('plan').data;
  const renew = useAction("Couldn't renew the code", async () => {
    if (await dialogs.confirm(RENEW_QUESTION)) await renewInviteCode();
  });

  if (!team.invite_code) return <ManagersOnly title={TITLE} task="invite people" />;

  const link = `${apiUrl}/join/${team.invite_code}`;
  return (
    <ScrollScreen title={TITLE} banner={<OfflineBanner />}>
      {plan && isUsedUp(plan.members) && (
        <Notice
          tone="accent"
          title="Your team is full"
          message={`The Free plan has room for ${plan.members.limit} people.`}
          action={{ label: 'See plan', onPress: () => navigation.navigate('Plan') }}
        />
      )}
      <CodePass
        title={team.name}
        subtitle="Team invitation"
        code={{ value: link, caption: 'Scan to join the team' }}
      />
      <InviteCode code={team.invite_code} />
      <LinkButtons link={link} />
      <Text variant="detail" colour="mutedText" centred>
        Anyone with this code can join as a member, and will see all of the team's contacts.
      </Text>
      <Button
        variant="plain"
        icon="refresh"
        label="Renew code"
        busy={renew.pending}
        onPress={renew.run}
      />
    </ScrollScreen>
  );
}
