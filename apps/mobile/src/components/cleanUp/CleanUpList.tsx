import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../theme';
import { AfterFirstLoad } from '../AfterFirstLoad';
import { Screen } from '../Screen';
import { ScrollScreen } from '../ScrollScreen';
import { OfflineBanner } from '../sync/OfflineBanner';
import { Text } from '../Text';

type Props<Item> = FlashListProps<Item> & { title: string; introduction: string; empty: ReactNode };

/** The frame of the lists of likely duplicates and of deleted contacts, which can both be long. */
export function CleanUpList<Item>({ title, introduction, empty, ...list }: Props<Item>) {
  const refresh = useRefresh();
  const paddingBottom = useBottomInset() + spacing.lg;

  if (!list.data?.length) {
    return (
      <ScrollScreen title={title} banner={<OfflineBanner />} refresh={refresh}>
        <AfterFirstLoad subject="contacts">{empty}</AfterFirstLoad>
      </ScrollScreen>
    );
  }
  return (
    <Screen title={title} banner={<OfflineBanner />}>
      <FlashList
        {...list}
        {...refresh}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <Text variant="detail" colour="mutedText" style={styles.introduction}>
            {introduction}
          </Text>
        }
      />
    </Screen>
  );
}

const Gap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.lg },
  gap: { height: spacing.md },
});
