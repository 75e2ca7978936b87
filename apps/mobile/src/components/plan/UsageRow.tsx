import { isUsedUp, type Allowance } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { IconName } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

type Props = { icon: IconName; label: string; allowance: Allowance };

export function UsageRow({ icon, label, allowance }: Props) {
  const { used, limit } = allowance;
  if (limit === null) return <Row icon={icon} label={label} detail={`${used}, with no limit`} />;
  return (
    <View>
      <Row icon={icon} label={label} detail={`${used} of ${limit}`} />
      <View style={styles.bar}>
        <ProgressBar
          value={used / limit}
          label={label}
          colour={isUsedUp(allowance) ? 'danger' : 'accent'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.lg, paddingTop: 0 },
});
