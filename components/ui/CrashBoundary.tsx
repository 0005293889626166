import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '@/locales/i18n';
import alertIcon from '@iconify-icons/mdi/alert-circle-outline';

import { MessageCard } from './MessageCard';

type Props = { children: ReactNode; onError?: (error: Error) => void };

export class CrashBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-night p-5">
        <MessageCard
          icon={alertIcon}
          color="lamp"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('actions.retry'), onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
