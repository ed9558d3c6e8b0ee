import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';
import { DeadEnd } from './DeadEnd';

interface Props {
  children: ReactNode;
  onError(): void;
}

interface State {
  failed: boolean;
}

/** Catches an error in one screen, so that the stack around it still leads back to Home. */
export class ScreenBoundary extends Component<Props, State> {
  state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <DeadEnd
        title="Something went wrong"
        detail="This screen ran into a problem. Your saved data is safe."
        onGoHome={() => router.dismissTo('/')}
      />
    );
  }
}
