import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { ProgressAnnouncer } from '../components/levelUp/ProgressAnnouncer';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { colors } from '../theme';
import { HomeTabs } from './HomeTabs';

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
            <Stack.Screen
              name="Challenge"
              getComponent={() =>
                require('../screens/ChallengeScreen').ChallengeScreen
              }
            />
            <Stack.Screen
              name="DesignThinking"
              getComponent={() =>
                require('../screens/DesignThinkingScreen').DesignThinkingScreen
              }
            />
            <Stack.Screen
              name="Editor"
              getComponent={() =>
                require('../screens/EditorScreen').EditorScreen
              }
            />
            <Stack.Screen
              name="Levels"
              getComponent={() =>
                require('../screens/LevelsScreen').LevelsScreen
              }
            />
            <Stack.Screen
              name="Maker"
              getComponent={() => require('../screens/MakerScreen').MakerScreen}
            />
            <Stack.Screen
              name="XpHistory"
              getComponent={() =>
                require('../screens/XpHistoryScreen').XpHistoryScreen
              }
            />
            <Stack.Screen
              name="SharedDesign"
              getComponent={() =>
                require('../screens/SharedDesignScreen').SharedDesignScreen
              }
            />
            <Stack.Screen
              name="BlockedMakers"
              getComponent={() =>
                require('../screens/BlockedMakersScreen').BlockedMakersScreen
              }
            />
            <Stack.Screen
              name="Account"
              getComponent={() =>
                require('../screens/AccountScreen').AccountScreen
              }
            />
            <Stack.Screen
              name="Notifications"
              getComponent={() =>
                require('../screens/NotificationsScreen').NotificationsScreen
              }
            />
            {user.role === 'moderator' && (
              <Stack.Group>
                <Stack.Screen
                  name="Moderation"
                  getComponent={() =>
                    require('../screens/ModerationScreen').ModerationScreen
                  }
                />
                <Stack.Screen
                  name="ReportedDesign"
                  options={{ fullScreenGestureEnabled: false }}
                  getComponent={() =>
                    require('../screens/ReportedDesignScreen')
                      .ReportedDesignScreen
                  }
                />
              </Stack.Group>
            )}
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen
              name="Welcome"
              getComponent={() =>
                require('../screens/WelcomeScreen').WelcomeScreen
              }
            />
            <Stack.Screen
              name="SignUp"
              getComponent={() =>
                require('../screens/SignUpScreen').SignUpScreen
              }
            />
            <Stack.Screen
              name="SignIn"
              getComponent={() =>
                require('../screens/SignInScreen').SignInScreen
              }
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {user && <ProgressAnnouncer key={user.id} />}
    </NavigationContainer>
  );
}
