import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/layout';
import { t } from '@/locales';
import { isWithin } from '@/rules/numbers';
import type { App } from '@/store/create-app';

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
    if (!isWithin(app.services.clock.now(), this.recoveredAt, REPEAT_CRASH_MS)) this.recover();
  }

  recover = () => {
    this.recoveredAt = this.props.app.services.clock.now();
    this.props.app.recover();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} detail={t('crash.detail')}>
        <Button tone="accent" label={t('scan.library')} onPress={this.recover} />
      </EmptyState>
    );
  }
}
