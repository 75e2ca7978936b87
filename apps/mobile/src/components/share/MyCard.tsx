import { canWrite, type DigitalCard } from '@cardhaul/domain';
import { useState } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { usePublishing } from '../../hooks/share/usePublishing';
import { contactCode } from '../../lib/contactCode';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { CardPreview } from './CardPreview';
import { CodePass } from './CodePass';
import { LinkButtons } from './LinkButtons';
import { PublishRow } from './PublishRow';
import { Unpublished } from './Unpublished';

type Props = { card: DigitalCard };

export function MyCard({ card }: Props) {
  const mayEdit = canWrite(useMembership().role);
  const publishing = usePublishing('card', card);
  const [showsContactCode, setShowsContactCode] = useState(false);

  const code = showsContactCode
    ? { value: contactCode(card), caption: 'Scan to save my details' }
    : { value: card.link, caption: 'Scan to open my card' };
  const unpublished = mayEdit ? (
    <Unpublished
      message="Publish your card to share it by QR code or link."
      publishing={publishing}
    />
  ) : (
    <Unpublished message="With read-only access you can't publish, but the offline code works." />
  );

  return (
    <>
      <CodePass
        title={card.name}
        subtitle={card.company ?? card.title ?? 'Digital business card'}
        code={code}
        instead={!card.published && !showsContactCode && unpublished}
      />
      {card.published && <LinkButtons link={card.link} />}
      <RowGroup>
        <SwitchRow
          icon="cloud-offline-outline"
          label="Offline code"
          detail="For visitors with no signal"
          value={showsContactCode}
          onChange={setShowsContactCode}
        />
        {(mayEdit || card.published) && (
          <PublishRow
            value={card.published}
            pending={publishing.pending}
            onChange={publishing.run}
          />
        )}
      </RowGroup>
      <CardPreview card={card} />
    </>
  );
}
