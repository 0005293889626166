import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PAPER_THEME } from '@/constants/themes';
import { useSyncLifecycle } from '@/hooks/useSyncLifecycle';
import { queryClient } from '@/stores/queryCache';
import { useSessionStore } from '@/stores/sessionStore';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';

import '@/locales/i18n';

import { mockApi } from './mockApi';
import { registerTestServices, TEST_USER } from './testServices';

const Stack = createNativeStackNavigator();

// The first render loads many modules, which exceeds the default of one second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Garbage-collection timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity }
});

const Providers = ({ children }) => {
  useSyncLifecycle();
  return (
    <QueryClientProvider client={queryClient}>
      <PaperProvider theme={PAPER_THEME}>
        <NavigationContainer>{children}</NavigationContainer>
      </PaperProvider>
    </QueryClientProvider>
  );
};

const RouteName = ({ route }) => <Text>{`Route: ${route.name}`}</Text>;

/** Renders a screen as on a phone. Each of `otherRoutes` renders the text "Route: <name>". Pass `user: null` for a guest. */
export const renderScreen = async (component, { params, otherRoutes = [], user = TEST_USER, api, services } = {}) => {
  // Signing out discards the previous test's sync engine.
  useSessionStore.setState({ token: null, user: null });
  const registeredServices = registerTestServices(services);
  mockApi(api);
  queryClient.clear();
  useSessionStore.setState({ token: user && 'test-token', user });
  await renderAsync(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
      {['Tabs', ...otherRoutes].map((name) => (
        <Stack.Screen key={name} name={name} component={RouteName} />
      ))}
    </Stack.Navigator>,
    { wrapper: Providers }
  );
  return registeredServices;
};
