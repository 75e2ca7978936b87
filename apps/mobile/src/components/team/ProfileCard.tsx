import { memberName } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { ROLE_NAMES } from '../../lib/members';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { onPress: () => void };

export function ProfileCard({ onPress }: Props) {
  const { user, role } = useMembership();
  return (
    <Card flush>
      <Touchable accessibilityHint="Opens your account" onPress={onPress} style={styles.profile}>
        <Avatar name={memberName(user)} size={60} />
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {memberName(user)}
          </Text>
          <Text variant="detail" colour="mutedText" numberOfLines={1}>
            {user.email}
          </Text>
          <View style={styles.role}>
            <StatusPill label={ROLE_NAMES[role]} tone="accent" />
          </View>
        </View>
        <Icon name="chevron-forward" size={18} colour="outline" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.md,
  },
  words: { flex: 1 },
  role: { flexDirection: 'row', marginTop: spacing.xs },
});
