import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shutter, ViewfinderProps } from '../../device/camera';
import type { Capture } from '../../hooks/scan/useCapture';
import { useCodeInView } from '../../hooks/scan/useCodeInView';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useStyles } from '../../hooks/useTheme';
import { sizes, spacing, type Theme } from '../../theme';
import { Pill } from '../Pill';
import { CaptureFiling } from './CaptureFiling';
import { CaptureModes } from './CaptureModes';
import { CardOutline } from './CardOutline';
import { ScanPills } from './ScanPills';
import { ShutterBar } from './ShutterBar';

type Props = Pick<ViewfinderProps, 'facing' | 'flash' | 'onFail'> & { capture: Capture };

function hintFor({ awaitsBack, mode }: Capture, code: string | null, isOffline: boolean): string {
  if (awaitsBack) return 'Now turn the card over';
  if (code) return 'QR code found. Take the photo.';
  if (isOffline) return 'Offline. Cards are kept, and read later.';
  return mode === 'batch' ? 'Each photo goes on the pile' : 'Fit the card or badge in the frame';
}

export function CameraStage({ capture, ...viewfinder }: Props) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { camera } = useServices();
  const { isOffline } = useSyncStatus();
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const { code, see, forget } = useCodeInView();
  const { lastScan } = capture;

  function takePhoto() {
    if (shutter.current) capture.takePhoto(shutter.current, code);
    forget();
  }

  return (
    <View style={styles.stage}>
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          {...viewfinder}
          ref={shutter}
          onReady={() => setReady(true)}
          onCode={see}
        />
      </View>
      <CaptureFiling capture={capture} />
      <CardOutline hint={hintFor(capture, code, isOffline)} highlighted={code !== null} />
      <View style={styles.choices}>
        {capture.awaitsBack ? (
          <Pill label="Skip the back" onPress={capture.skipBack} />
        ) : (
          <>
            {lastScan && (
              <ScanPills
                key={lastScan.id}
                scan={lastScan}
                card="the last card"
                onAddBack={() => capture.askForBack(lastScan.id)}
              />
            )}
            <CaptureModes value={capture.mode} onChange={capture.setMode} />
          </>
        )}
      </View>
      <ShutterBar
        ready={ready}
        onShutter={takePhoto}
        onImport={capture.importPhotos}
        onOpenPile={() => navigation.navigate('Pile')}
      />
    </View>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    stage: { flex: 1, overflow: 'hidden', backgroundColor: colours.black },
    // The controls push the outline up. The picture follows, so that the card is in its middle.
    viewfinder: { position: 'absolute', top: -124, right: 0, bottom: 0, left: 0 },
    // Room for both rows, so that the outline stays put between one card and the next.
    choices: {
      minHeight: 2 * sizes.target,
      alignItems: 'center',
      justifyContent: 'flex-end',
      marginBottom: spacing.xs,
      paddingHorizontal: spacing.xs,
    },
  });
