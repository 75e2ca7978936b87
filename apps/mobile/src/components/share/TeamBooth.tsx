import { canManage, type BoothPage } from '@cardhaul/domain';
import { useMembership } from '../../hooks/useMembership';
import { usePublishing } from '../../hooks/share/usePublishing';
import { RowGroup } from '../RowGroup';
import { BoothPreview } from './BoothPreview';
import { CodePass } from './CodePass';
import { LinkButtons } from './LinkButtons';
import { PublishRow } from './PublishRow';
import { Unpublished } from './Unpublished';

type Props = { booth: BoothPage };

export function TeamBooth({ booth }: Props) {
  const mayEdit = canManage(useMembership().role);
  const publishing = usePublishing('booth', booth);

  const unpublished = mayEdit ? (
    <Unpublished
      message="Add your products and brochures, then publish the page for visitors."
      publishing={publishing}
    />
  ) : (
    <Unpublished message="Its QR code appears here once an owner or admin publishes the page." />
  );

  return (
    <>
      <CodePass
        title={booth.company_name}
        subtitle="Booth page"
        code={{ value: booth.link, caption: 'Scan for our products and brochures' }}
        instead={!booth.published && unpublished}
      />
      {booth.published && <LinkButtons link={booth.link} />}
      {mayEdit && (
        <RowGroup>
          <PublishRow
            value={booth.published}
            pending={publishing.pending}
            onChange={publishing.run}
          />
        </RowGroup>
      )}
      <BoothPreview booth={booth} />
    </>
  );
}
