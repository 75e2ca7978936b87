import { canManage } from '@cardhaul/domain';
import type { ReactNode } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { useRefresh } from '../../hooks/useRefresh';
import { AfterFirstLoad } from '../AfterFirstLoad';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';
import { ScrollScreen } from '../ScrollScreen';
import { OfflineBanner } from '../sync/OfflineBanner';

type Props = {
  title: string;
  /** What one item is called in a sentence, such as "custom field". */
  noun: string;
  icon: IconName;
  /** What they are good for, shown while there are none. */
  purpose: string;
  isEmpty: boolean;
  mayAdd: boolean;
  onAdd: () => void;
  children: ReactNode;
};

/** The frame of the lists of tags, events and custom fields. */
export function SetupList({ title, noun, icon, purpose, isEmpty, mayAdd, onAdd, children }: Props) {
  const { role } = useMembership();
  const refresh = useRefresh();
  const add = { label: `Add ${noun}`, icon: 'add', onPress: onAdd } as const;
  return (
    <ScrollScreen
      title={title}
      actions={mayAdd ? [add] : []}
      banner={<OfflineBanner />}
      refresh={refresh}
    >
      {isEmpty ? (
        <AfterFirstLoad subject={`${noun}s`}>
          <EmptyState icon={icon} title={`No ${noun}s yet`} message={purpose}>
            {mayAdd && <Button {...add} />}
          </EmptyState>
        </AfterFirstLoad>
      ) : (
        children
      )}
      {!canManage(role) && (
        <Notice icon="lock-closed" message={`Only owners and admins can change ${noun}s.`} />
      )}
    </ScrollScreen>
  );
}
