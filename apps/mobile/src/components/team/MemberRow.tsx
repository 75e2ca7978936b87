import { canManage, memberName, type Member } from '@cardhaul/domain';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ROLE_NAMES } from '../../lib/members';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';

type Props = { member: Member; isYou: boolean; busy: boolean; onPress?: () => void };

function Standing({ member: { role, status } }: Pick<Props, 'member'>) {
  if (status === 'removed') return null;
  if (status === 'invited') return <StatusPill label="Invited" tone="success" />;
  return <StatusPill label={ROLE_NAMES[role]} tone={canManage(role) ? 'accent' : 'neutral'} />;
}

export function MemberRow({ member, isYou, busy, onPress }: Props) {
  const { colours } = useTheme();
  const name = memberName(member);
  const trailing = busy ? (
    <ActivityIndicator color={colours.accent} />
  ) : (
    <Icon name="ellipsis-horizontal" colour="outline" />
  );
  return (
    <ListRow
      aria-busy={busy}
      onPress={onPress}
      leading={<Avatar name={name} />}
      trailing={onPress && trailing}
    >
      <View style={styles.heading}>
        <Text variant="strong" style={styles.name}>
          {isYou ? `${name} (you)` : name}
        </Text>
        <Standing member={member} />
      </View>
      <Text variant="detail" colour="mutedText" numberOfLines={1}>
        {member.email}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
