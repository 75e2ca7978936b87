import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { Footer } from './Footer';
import { Screen, type ScreenFrameProps } from './Screen';
import { scrollContentStyle } from './ScrollScreen';

// From the caret down to the foot of its field's message.
const ROOM_UNDER_CARET = 56;

/** Keeps the focused field in view, and the footer just above the keyboard. */
export function FormScreen({ footer, children, ...frame }: ScreenFrameProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerOverKeyboard = footer ? Math.max(footerHeight - bottomInset, 0) : 0;
  return (
    <Screen {...frame}>
      <KeyboardAwareScrollView
        bottomOffset={footerOverKeyboard + ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={scrollContentStyle(footer ? 0 : bottomInset)}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
