import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

type Props = {
  /** Such as "your card". */
  subject: string;
  query: { error: Error | null; refetch: () => Promise<unknown> };
};

/** Stands in for a card, booth or plan that this phone has never loaded. */
export function SavedQueryFallback({ subject, query }: Props) {
  if (!query.error) return <Loading label={`Loading ${subject}…`} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={`Couldn't load ${subject}`}
      message={query.error.message}
    >
      <Button label="Try again" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
