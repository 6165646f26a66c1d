import {Component} from 'react';
import AdaptersContext from '~context/AdaptersContext';
import CrashScreen from '~screens/CrashScreen';

/** Reports a render error, and remounts the navigation on request. */
class ErrorBoundary extends Component {
  static contextType = AdaptersContext;

  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
    this.context.splash.hideSplash();
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
