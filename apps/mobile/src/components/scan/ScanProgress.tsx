import { useNavigation } from '@react-navigation/native';
import { UNREADABLE, waitRemark } from '../../lib/pile';
import type { ScanJob } from '../../sync/scans/scanJob';
import { Loading } from '../Loading';
import { Notice } from '../Notice';

type Props = { scan: ScanJob };

/** Stands in for the form while there is nothing to review. */
export function ScanProgress({ scan }: Props) {
  const navigation = useNavigation();
  if (scan.state === 'failed')
    return (
      <Notice tone="danger" title={UNREADABLE} message={`${scan.error} Your photo is kept.`} />
    );
  if (!scan.waiting) return <Loading label={waitRemark(scan)} />;
  if (scan.waiting === 'plan') {
    return (
      <Notice
        icon="hourglass-outline"
        title={waitRemark(scan)}
        message="Your team has used this month's free card reads. The photo is kept, and is read next month or on Pro."
        action={{ label: 'See plan', onPress: () => navigation.navigate('Plan') }}
      />
    );
  }
  return (
    <Notice
      icon={scan.waiting === 'offline' ? 'cloud-offline-outline' : 'hourglass-outline'}
      title={waitRemark(scan)}
      message="The photo is safe on this phone, and will be read by itself. Add a note while you remember."
    />
  );
}
