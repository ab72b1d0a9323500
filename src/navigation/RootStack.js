import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { ProgressAnnouncer } from '../components/levelUp/ProgressAnnouncer';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { colors } from '../theme';
import { HomeTabs } from './HomeTabs';
import { SIGNED_IN_ROUTES_BY_ROLE, SIGNED_OUT_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    primary: colors.primary,
    text: colors.text,
  },
};

SplashScreen.preventAutoHideAsync();

function renderRoute(route) {
  return <Stack.Screen key={route.name} {...route} />;
}

/** Screens load through inline `require`, so start-up evaluates only the first one. */
export function RootStack() {
  const user = useCurrentUser();

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {user ? (
          <Stack.Group navigationKey={user.id}>
            <Stack.Screen name="Tabs" component={HomeTabs} />
            {SIGNED_IN_ROUTES_BY_ROLE[user.role].map(renderRoute)}
          </Stack.Group>
        ) : (
          SIGNED_OUT_ROUTES.map(renderRoute)
        )}
      </Stack.Navigator>
      {user && <ProgressAnnouncer key={user.id} />}
    </NavigationContainer>
  );
}
