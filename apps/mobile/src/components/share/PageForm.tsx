import type { Role, SharedPage } from '@cardhaul/domain';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { usePageEditor } from '../../hooks/share/usePageEditor';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { FormScreen } from '../FormScreen';
import { Notice } from '../Notice';
import { RoleGate } from '../RoleGate';
import { ClashNotice } from './ClashNotice';
import { PublishingFields } from './PublishingFields';

type Props<Typed extends { slug: string }, Fields extends Typed> = {
  title: string;
  saveLabel: string;
  allows: (role: Role) => boolean;
  page: SharedPage;
  editor: ReturnType<typeof usePageEditor<Typed, Fields>>;
  children: ReactNode;
};

/** What the card and booth editors have around their own fields. */
export function PageForm<Typed extends { slug: string }, Fields extends Typed>({
  title,
  saveLabel,
  allows,
  page,
  editor: { form, save, clashes, takeTheirs },
  children,
}: Props<Typed, Fields>) {
  const { isOffline } = useSyncStatus();
  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        footer={
          <RoleGate allows={allows}>
            <Button label={saveLabel} busy={save.pending} onPress={save.run} />
          </RoleGate>
        }
      >
        {isOffline && (
          <Notice
            icon="cloud-offline-outline"
            message="You're offline. Saving this needs a connection."
          />
        )}
        {clashes.map((clash) => (
          <ClashNotice key={clash.field} clash={clash} onTakeTheirs={() => takeTheirs(clash)} />
        ))}
        <View collapsable={false} style={[styles.fields, save.pending && styles.saving]}>
          {children}
          <PublishingFields page={page} />
        </View>
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  // On a hall's Wi-Fi saving takes a while, and what was typed meanwhile would be lost.
  saving: { opacity: 0.6, pointerEvents: 'none' },
});
