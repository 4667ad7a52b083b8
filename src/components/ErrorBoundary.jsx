import { Component } from 'react';
import { AppContext } from '../hooks/useApp.js';
import ErrorState from './ErrorState.jsx';

/** Keeps a crash inside its children, reports it, and offers another try under `title`. */
export default class ErrorBoundary extends Component {
  static contextType = AppContext;

  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.context.services.crashReports.notify(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <ErrorState title={this.props.title} onRetry={() => this.setState({ crashed: false })} />
    );
  }
}
