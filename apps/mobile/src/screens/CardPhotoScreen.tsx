import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useMediaSource } from '../hooks/useMediaSource';
import { useStyles } from '../hooks/useTheme';
import type { ScreenProps } from '../navigation/routes';
import type { Theme } from '../theme';

export function CardPhotoScreen({ route }: ScreenProps<'CardPhoto'>) {
  const styles = useStyles(stylesFor);
  const photo = useMediaSource(route.params.url);
  const thumbnail = useMediaSource(route.params.url, { thumbnail: true });
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const { width, height } = room;
  const frame = quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
  const turned = { transform: [{ rotate: `${quarterTurns * 90}deg` }] };

  return (
    <Screen
      title="Card"
      actions={[
        {
          icon: 'refresh',
          label: 'Turn the card',
          onPress: () => setQuarterTurns(quarterTurns + 1),
        },
      ]}
      footer={
        hasFailed && (
          <Notice
            icon="cloud-offline-outline"
            message="Couldn't load the full-size photo. Check your connection."
            action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
          />
        )
      }
    >
      <ScrollView
        maximumZoomScale={4}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        style={styles.room}
        contentContainerStyle={[styles.centred, { width, height }]}
      >
        <View accessible role="img" aria-label="Photo of the card" style={[frame, turned]}>
          <Image source={thumbnail} contentFit="contain" style={StyleSheet.absoluteFill} />
          {!hasFailed && (
            <Image
              source={photo}
              contentFit="contain"
              allowDownscaling={false}
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    room: { backgroundColor: colours.black },
    centred: { alignItems: 'center', justifyContent: 'center' },
  });
