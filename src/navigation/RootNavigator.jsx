import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { SocketProvider } from '../contexts/SocketContext';
import { accountQuery } from '../hooks/useAccount';
import { categoriesQuery, eventQuery } from '../hooks/useEvent';
import { useQuerySync } from '../hooks/useQuerySync';
import { EventPendingScreen } from '../screens/auth/EventPendingScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { colors } from '../theme';
import { combineQueries } from '../utils/combineQueries';
import { MainNavigator } from './MainNavigator';
import { navigationRef } from './navigationRef';

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function RootNavigator() {
  const { login } = useAuth();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {login ? (
        <SocketProvider>
          <SignedInNavigator />
        </SocketProvider>
      ) : (
        <SingleScreen name="SignIn">
          <SignInScreen />
        </SingleScreen>
      )}
    </NavigationContainer>
  );
}

/** Loads what every screen assumes, and then shows the first step that the user has not done. */
function SignedInNavigator() {
  useQuerySync();
  const startupQuery = combineQueries(
    useQuery(accountQuery),
    useQuery(eventQuery),
    useQuery(categoriesQuery),
  );
  const [account, event] = startupQuery.data ?? [];

  if (!account) {
    return (
      <SingleScreen name="Startup">
        <StartupScreen query={startupQuery} />
      </SingleScreen>
    );
  }
  if (!account.onboardedAt) {
    return (
      <SingleScreen name="Onboarding">
        <OnboardingScreen />
      </SingleScreen>
    );
  }
  if (!event) {
    return (
      <SingleScreen name="EventPending">
        <EventPendingScreen />
      </SingleScreen>
    );
  }
  return <MainNavigator />;
}

function SingleScreen({ name, children }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name={name}>{() => children}</Stack.Screen>
    </Stack.Navigator>
  );
}
