import { canManage, canWrite, type BoothPage, type DigitalCard } from '@cardhaul/domain';
import { useState } from 'react';
import { SavedQueryFallback } from '../components/SavedQueryFallback';
import { ScrollScreen } from '../components/ScrollScreen';
import { Segments } from '../components/Segments';
import { MyCard } from '../components/share/MyCard';
import { TeamBooth } from '../components/share/TeamBooth';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { useMembership } from '../hooks/useMembership';
import { useRefresh } from '../hooks/useRefresh';
import { useSavedQuery } from '../hooks/useSavedQuery';
import type { PageName } from '../hooks/share/useSavePage';
import type { TabProps } from '../navigation/routes';

const SEGMENTS = [
  { value: 'card', label: 'My card' },
  { value: 'booth', label: 'Booth' },
] as const;

const PAGES = {
  card: { subject: 'your card', editor: 'EditCard', mayEdit: canWrite },
  booth: { subject: 'the booth page', editor: 'EditBooth', mayEdit: canManage },
} as const;

export function ShareScreen({ navigation }: TabProps<'Share'>) {
  const { role } = useMembership();
  const refresh = useRefresh();
  const card = useSavedQuery<DigitalCard>('card');
  const booth = useSavedQuery<BoothPage>('booth');
  const [shown, setShown] = useState<PageName>('card');

  const query = shown === 'card' ? card : booth;
  const { subject, editor, mayEdit } = PAGES[shown];
  const edit = { label: 'Edit', onPress: () => navigation.navigate(editor) };
  return (
    <ScrollScreen
      title="Share"
      banner={<OfflineBanner />}
      actions={query.data && mayEdit(role) ? [edit] : []}
      refresh={refresh}
    >
      <Segments options={SEGMENTS} value={shown} onChange={setShown} />
      {!query.data && <SavedQueryFallback subject={subject} query={query} />}
      {shown === 'card' && card.data && <MyCard card={card.data} />}
      {shown === 'booth' && booth.data && <TeamBooth booth={booth.data} />}
    </ScrollScreen>
  );
}
