import { canManage, memberName, type Member } from '@cardhaul/domain';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ROLE_NAMES } from '../../lib/members';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { member: Member; isYou: boolean; busy: boolean; onPress?: () => void };

function Standing({ member: { role, status } }: Pick<Props, 'member'>) {
  if (status === 'removed') return null;
  if (status === 'invited') return <StatusPill label="Invited" tone="success" />;
  return <StatusPill label={ROLE_NAMES[role]} tone={canManage(role) ? 'accent' : 'neutral'} />;
}

export function MemberRow({ member, isYou, busy, onPress }: Props) {
  const { colours } = useTheme();
  const name = memberName(member);
  const person = (
    <>
      <Avatar name={name} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="strong" style={styles.name}>
            {isYou ? `${name} (you)` : name}
          </Text>
          <Standing member={member} />
        </View>
        <Text variant="detail" colour="mutedText" numberOfLines={1}>
          {member.email}
        </Text>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {person}
      </View>
    );
  }
  return (
    <Touchable aria-busy={busy} onPress={onPress} style={styles.row}>
      {person}
      {busy ? (
        <ActivityIndicator color={colours.accent} />
      ) : (
        <Icon name="ellipsis-horizontal" colour="outline" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  words: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
