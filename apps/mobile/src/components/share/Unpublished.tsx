import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import type { Publishing } from '../../hooks/share/usePublishing';

type Props = {
  message: string;
  /** Left out for someone who may not publish the page. */
  publishing?: Publishing;
};

export function Unpublished({ message, publishing }: Props) {
  return (
    <Card flush>
      <EmptyState icon="qr-code-outline" title="Not published" message={message}>
        {publishing && (
          <Button label="Publish" busy={publishing.pending} onPress={() => publishing.run(true)} />
        )}
      </EmptyState>
    </Card>
  );
}
