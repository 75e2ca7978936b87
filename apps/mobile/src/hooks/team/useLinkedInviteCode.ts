import { joinTeamSchema } from '@cardhaul/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../useServices';

function inviteCodeIn(url: string | null): string | undefined {
  const invite_code = url?.match(/\/join\/([^/?#]+)/)?.[1];
  return joinTeamSchema.safeParse({ invite_code }).data?.invite_code;
}

/** The code in an invitation link that opened the app, kept through sign-in until a team is joined. */
export function useLinkedInviteCode(isInTeam: boolean): string | null {
  const { links, dialogs } = useServices();
  const [code, setCode] = useState<string | null>(null);

  if (isInTeam && code) setCode(null);

  const receive = useEffectEvent((url: string | null) => {
    const received = inviteCodeIn(url);
    if (!received) return;
    if (isInTeam)
      dialogs.alert(
        "You're already in a team",
        'To join another, first leave this one from the Team tab.',
      );
    else setCode(received);
  });

  useEffect(() => {
    void links.initial().then((url) => receive(url));
    return links.onReceive((url) => receive(url));
  }, [links]);

  return code;
}
