import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SIGNED_IN_ROUTES_BY_ROLE } from '../../src/navigation/routes';
import { renderWithProviders } from './renderWithProviders';

const TAB_NAMES = ['World', 'Workshop', 'Challenges', 'Gallery', 'Games'];
const STACK_NAMES = Object.values(SIGNED_IN_ROUTES_BY_ROLE)
  .flat()
  .map(route => route.name);

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const screenOptions = { headerShown: false };

function EmptyScreen() {
  return null;
}

/**
 * `renderWithProviders` inside the signed-in routes. `screens` maps route names to components, and
 * the first of them is opened; every other route is empty. `overlay` is drawn beside the stack.
 * The result also has `navigation`, the container's ref.
 */
export function renderWithNavigation({ screens = {}, overlay, ...options }) {
  const navigation = createNavigationContainerRef();
  const [initialName = TAB_NAMES[0]] = Object.keys(screens);
  const routes = TAB_NAMES.includes(initialName)
    ? [{ name: 'Tabs', params: { screen: initialName } }]
    : [{ name: 'Tabs' }, { name: initialName }];

  const stackNames = [
    ...new Set([...STACK_NAMES, ...Object.keys(screens)]),
  ].filter(name => !TAB_NAMES.includes(name));

  function renderScreens(Screen, names) {
    return names.map(name => (
      <Screen key={name} name={name} component={screens[name] ?? EmptyScreen} />
    ));
  }

  function Tabs() {
    return (
      <Tab.Navigator screenOptions={screenOptions} tabBar={EmptyScreen}>
        {renderScreens(Tab.Screen, TAB_NAMES)}
      </Tab.Navigator>
    );
  }

  return renderWithProviders(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {renderScreens(Stack.Screen, stackNames)}
      </Stack.Navigator>
      {overlay}
    </NavigationContainer>,
    options,
  ).then(result => ({ ...result, navigation }));
}
