import { Component, type ReactNode } from 'react';

import { isWithin } from '@/rules/numbers';
import type { App } from '@/store/create-app';

import { CrashScreen } from './crash-screen';

const REPEAT_CRASH_MS = 1000;

/** After a crash the screens start again at the Library, with no need for a touch. */
export class CrashBoundary extends Component<{ app: App; children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };
  private recoveredAt = -Infinity;

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    const { app } = this.props;
    app.reportCrash(error);
    // If the Library itself crashes, starting again at once would only spin.
    if (!isWithin(app.services.clock.now(), this.recoveredAt, REPEAT_CRASH_MS)) return this.recover();
    // A switch must not go on working a story that is no longer drawn.
    app.setScreen({ name: 'Library', params: undefined });
    app.overlays.clearNotice();
  }

  recover = () => {
    this.recoveredAt = this.props.app.services.clock.now();
    this.props.app.recover();
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? <CrashScreen onRetry={this.recover} /> : this.props.children;
  }
}
