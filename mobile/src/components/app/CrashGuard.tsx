import { Component, type PropsWithChildren } from 'react';
import { reportCrash } from '../../lib/crashReports';
import { Button, Notice } from '../common';

/** Keeps one screen's crash from taking the others with it. */
export class CrashGuard extends Component<
  PropsWithChildren<{ onLeave?(): void }>,
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    const { children, onLeave } = this.props;
    return this.state.crashed ? (
      <Notice
        icon="error-outline"
        title="This screen ran into a problem"
        message="The rest of the guide still works."
      >
        <Button
          label="Try again"
          icon="refresh"
          onPress={() => this.setState({ crashed: false })}
        />
        {onLeave && (
          <Button label="Go back" variant="plain" onPress={onLeave} />
        )}
      </Notice>
    ) : (
      children
    );
  }
}
