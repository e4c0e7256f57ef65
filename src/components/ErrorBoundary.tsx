import {Component, type ReactNode} from 'react';
import Button from './Button';
import MessageScreen from './MessageScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** A class, because React has no hook that catches a render error. */
class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <MessageScreen
        icon="triangle-exclamation"
        title="This screen hit a problem"
        message="If you're on a run, it is still being recorded and coached.">
        <Button
          label="Reload screen"
          onPress={() => this.setState({hasError: false})}
        />
      </MessageScreen>
    );
  }
}

export default ErrorBoundary;
