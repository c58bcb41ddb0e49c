import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { Screen } from '@/components/screen/screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that threw while rendering, and offers to mount it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyStateView
          icon="triangle-alert"
          title="That page would not open"
          message="Your writing is still on this phone."
          action={{ label: 'Return to Today', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
