import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Button } from '../Button';

export function SendNowButton() {
  const { refresh, status } = useWorkspace();
  const toast = useToast();
  const send = useAction("Couldn't send", async () => {
    await refresh();
    if (status().isOffline) toast('Still no connection');
  });
  return <Button label="Send now" busy={send.pending} onPress={send.run} />;
}
