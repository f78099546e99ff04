import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandedPage } from '../auth/BrandedPage.jsx';
import { EmptyState } from './EmptyState.jsx';

function CrashNotice({ onReload }) {
  const { t } = useTranslation();
  return (
    <BrandedPage>
      <EmptyState
        icon="bandage-outline"
        tone="down"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('states.crashAction'), icon: 'refresh-outline', onPress: onReload }}
      />
    </BrandedPage>
  );
}

/** Replaces a screen that failed to render with a notice. The store and its sync keep running. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onReload={() => this.setState({ hasCrashed: false })} />;
  }
}
