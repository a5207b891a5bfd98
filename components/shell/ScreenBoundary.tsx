import { router } from 'expo-router';
import { Component, type PropsWithChildren } from 'react';

import { Screen, Signpost } from '@/components/ui';
import { reasonOf } from '@/lib/text/errors';

interface State {
  crash: { error: unknown } | null;
}

/** Keeps a crash to the screen that had it, so that the rest of the app still works. */
class ScreenBoundary extends Component<PropsWithChildren, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    const toCaches = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));
    return (
      <Screen isTab title="Hollowlog">
        <Signpost
          tone="error"
          icon="bandage-outline"
          title="This screen stopped working"
          body={`${reasonOf(crash.error)}\nYour saved caches, notes and logs are untouched.`}
          actions={[
            { label: 'Try again', onPress: () => this.setState({ crash: null }) },
            { label: 'Back to caches', onPress: toCaches },
          ]}
        />
      </Screen>
    );
  }
}

export const guardScreen = ({ children }: PropsWithChildren) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);
