import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useLocalizer } from '../context/LocalizerContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function CrashMessage({ onRetry }: { onRetry(): void }) {
  const { t } = useLocalizer();
  return (
    <View className="flex-1 justify-center bg-background p-4">
      <EmptyState
        icon="construct-outline"
        accent="amber"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}
