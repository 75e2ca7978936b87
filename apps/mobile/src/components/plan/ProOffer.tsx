import type { ProProductId } from '@cardhaul/domain';
import { useState } from 'react';
import type { Billing } from '../../device/billing';
import { usePurchases } from '../../hooks/team/usePurchases';
import { Button } from '../Button';
import { Loading } from '../Loading';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Tick } from '../Tick';
import { Touchable } from '../Touchable';
import { PRODUCT_WORDS } from './productWords';

type Props = { billing: Billing };

export function ProOffer({ billing }: Props) {
  const { products, purchase, restore } = usePurchases(billing);
  const [chosenId, setChosenId] = useState<ProProductId>('cardhaul_pro_monthly');

  if (products.isPending) return <Loading label="Loading prices…" />;
  if (!products.data) {
    const retry = { label: 'Try again', onPress: () => void products.refetch() };
    return <Notice message="Pro's prices couldn't be loaded from the store." action={retry} />;
  }
  return (
    <>
      <RowGroup
        title="Cardhaul Pro"
        footnote="One price for the whole team, with no limit on members or card reads. It renews until you cancel it in your store account."
      >
        {products.data.map(({ id, price }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === chosenId}
            onPress={() => setChosenId(id)}
          >
            <Row
              leading={<Tick checked={id === chosenId} />}
              label={PRODUCT_WORDS[id].title}
              detail={`${price} ${PRODUCT_WORDS[id].period}`}
            />
          </Touchable>
        ))}
      </RowGroup>
      <Button
        label="Upgrade to Pro"
        busy={purchase.pending}
        onPress={() => purchase.run(chosenId)}
      />
      <Button
        label="Restore purchases"
        variant="plain"
        busy={restore.pending}
        onPress={restore.run}
      />
    </>
  );
}
