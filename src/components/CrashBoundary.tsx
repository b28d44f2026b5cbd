import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { t } from '../i18n/i18n';

/** After a render error, its button mounts the children afresh, which leads back to Home. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page edges={['top', 'bottom']}>
        <EmptyState
          icon="tools"
          title={t('app.crashTitle')}
          body={t('app.crashBody')}
          action={{
            label: t('app.crashAction'),
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </Page>
    );
  }
}
