import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ProgressAnnouncer } from '../components/levelUp/ProgressAnnouncer';
import { PushListener } from '../components/push/PushListener';
import { SheetSuppressionContext } from '../components/SheetSuppressionContext';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useIdentityCheck } from '../hooks/useIdentityCheck';
import { AccountDeletedScreen } from '../screens/AccountDeletedScreen';
import { usePlatform } from '../platform/PlatformContext';
import { StillYouScreen } from '../screens/StillYouScreen';
import { selectDeletedUserId } from '../state/accountDeletionSlice';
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
  const { push } = usePlatform();
  const { isPending, confirmIdentity } = useIdentityCheck(user);
  const deletedUserId = useSelector(selectDeletedUserId);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <SheetSuppressionContext.Provider value={isPending}>
        <View
          aria-hidden={isPending || Boolean(deletedUserId)}
          collapsable={false}
          style={styles.stack}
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
        </View>
      </SheetSuppressionContext.Provider>
      {isPending && <StillYouScreen user={user} onConfirm={confirmIdentity} />}
      {deletedUserId && <AccountDeletedScreen userId={deletedUserId} />}
      {user && <ProgressAnnouncer key={user.id} />}
      {push && <PushListener isPaused={isPending} />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 } });
