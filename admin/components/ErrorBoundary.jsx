import { TriangleAlert } from 'lucide-react';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './controls.jsx';
import { EmptyState } from './states.jsx';

function CrashState() {
  const { t } = useTranslation();
  return (
    <main>
      <EmptyState
        role="alert"
        Icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button onClick={() => window.location.reload()}>{t('crash.reload')}</Button>
      </EmptyState>
    </main>
  );
}

/** Keeps the sidebar usable when a page throws during rendering. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? <CrashState /> : this.props.children;
  }
}
