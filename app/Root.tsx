import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { PAPER_THEME } from '@/constants/themes';
import type { Services } from '@/services/types';
import { queryClient } from '@/stores/queryCache';
import { QueryClientProvider } from '@tanstack/react-query';

import { AppShell } from './AppShell';
import { startApp } from './startApp';

import '../global.css';

void SplashScreen.preventAutoHideAsync();

export const Root = ({ services }: { services: Services }) => {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void startApp(services).then(() => {
      setIsStarted(true);
      SplashScreen.hide();
    });
  }, [services]);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={PAPER_THEME}>
            <StatusBar style="light" />
            <View role="main" className="flex-1 bg-night">
              <View className="w-full max-w-content flex-1 self-center overflow-hidden">
                <CrashBoundary onError={services.crashReporter?.reportCrash}>{isStarted && <AppShell />}</CrashBoundary>
              </View>
            </View>
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
};
