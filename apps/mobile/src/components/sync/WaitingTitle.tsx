import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../lib/plural';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Row } from '../Row';
import { SectionTitle } from '../SectionTitle';

type Props = { scans: number };

/** Scans take one row, since the pile already lists them. */
export function WaitingTitle({ scans }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.title}>
      <SectionTitle>Waiting to send</SectionTitle>
      {scans > 0 && (
        <Card flush>
          <Row
            icon="scan-outline"
            label={plural(scans, 'scan')}
            detail="Not read yet"
            onPress={() => navigation.navigate('Pile')}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.sm },
});
