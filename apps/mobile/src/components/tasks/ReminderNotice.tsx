import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useReminderPermission } from '../../hooks/tasks/useReminderPermission';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Notice } from '../Notice';

/** Says so when the phone will not remind, with the way to change that. */
export function ReminderNotice() {
  const { links } = useServices();
  const { permission, request } = useReminderPermission();
  const isDenied = permission === 'denied';
  const turnOn = useAction("Couldn't turn reminders on", isDenied ? links.openSettings : request);

  if (!permission || permission === 'granted') return null;
  return (
    <View style={styles.room}>
      <Notice
        icon="notifications-off-outline"
        message="Reminders are off on this phone."
        action={{ label: isDenied ? 'Open Settings' : 'Turn on reminders', onPress: turnOn.run }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { paddingBottom: spacing.md },
});
