import { Component } from 'react';

import Button from 'component/button/Button';
import ErrorScreen from 'component/layout/ErrorScreen';

/** Catches a render error. Going back remounts the children, which start again at Home. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        icon="construct-outline"
        title="This screen ran into a problem"
        message="Everything you saved is still on this phone."
      >
        <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
      </ErrorScreen>
    );
  }
}
