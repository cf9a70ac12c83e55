import { Component, type ReactNode } from 'react';

import { FailureScreen } from './failure-screen';

/** Shows a render error without its text, which may contain the user's data. A retry remounts `children`. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen failure="unexpected" onRetry={() => this.setState({ hasError: false })} />;
  }
}
