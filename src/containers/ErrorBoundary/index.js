import { Component } from 'react';

import { ServicesContext } from '../../utils/hooks/useServices';

import { RecoveryScreen } from './RecoveryScreen';

/** Reports a render error. Restarting mounts `children` again, and keeps the store. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
