import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Button } from '../Button';

export function SignOutButton() {
  const signOut = useAction("Couldn't sign out", useSession().signOut);
  return (
    <Button
      variant="plain"
      label="Sign out"
      busy={signOut.pending}
      onPress={signOut.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.sm },
});
