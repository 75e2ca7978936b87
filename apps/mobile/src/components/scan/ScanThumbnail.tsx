import { Image } from 'expo-image';
import { useScanPhoto } from '../../hooks/scan/useScanPhoto';
import { useTheme } from '../../hooks/useTheme';
import type { ScanJob } from '../../sync/scans/scanJob';
import { radius } from '../../theme';

type Props = { scan: ScanJob; width: number; height: number };

export function ScanThumbnail({ scan, width, height }: Props) {
  const { colours } = useTheme();
  const { source, placeholder } = useScanPhoto(scan, 'front', { thumbnail: true });
  return (
    <Image
      source={source}
      placeholder={placeholder}
      placeholderContentFit="cover"
      recyclingKey={scan.id}
      style={{ width, height, borderRadius: radius.sm, backgroundColor: colours.mutedSurface }}
    />
  );
}
