import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EntryScreen } from './entry/EntryScreen';

type Props = { children: ReactNode };

/** Catches a screen that fails to draw. Trying again starts the app afresh from what is stored. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EntryScreen
        title="Something went wrong"
        message="Your scans and everything you saved are still on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ failed: false })} />
      </EntryScreen>
    );
  }
}
