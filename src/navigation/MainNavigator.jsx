import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccentContext } from '../contexts/AccentContext';
import { useCurrentUser } from '../hooks/useAccount';
import { accents } from '../theme';
import { areas } from './areas';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function renderScreens(groupName) {
  return Object.values(areas)
    .flatMap(area => Object.entries(area[groupName] ?? {}))
    .map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ));
}

function renderStaffLayout({ children }) {
  return <AccentContext value={accents.staff}>{children}</AccentContext>;
}

export function MainNavigator() {
  const user = useCurrentUser();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderScreens('screens')}
        <Stack.Group screenLayout={renderStaffLayout}>
          {user.exhibitorId && renderScreens('exhibitorScreens')}
          {user.role === 'organizer' && renderScreens('organizerScreens')}
        </Stack.Group>
      </Stack.Navigator>
      {Object.entries(areas).map(
        ([name, { BackgroundSync }]) =>
          BackgroundSync && <BackgroundSync key={name} />,
      )}
    </>
  );
}
