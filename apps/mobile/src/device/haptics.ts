import * as NativeHaptics from 'expo-haptics';

export type Haptics = { tick: () => void; success: () => void };

// A phone that cannot vibrate is no reason to fail what the person was doing.
const play = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const phoneHaptics: Haptics = {
  tick: () => play(NativeHaptics.impactAsync(NativeHaptics.ImpactFeedbackStyle.Light)),
  success: () =>
    play(NativeHaptics.notificationAsync(NativeHaptics.NotificationFeedbackType.Success)),
};
