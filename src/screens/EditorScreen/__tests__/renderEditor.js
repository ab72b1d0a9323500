import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { EditorScreen } from '../index';

export const DESIGN_ID = '7b0f6f0e-5d0a-4c58-9a53-0d6f4f1c2a11';
export const PLATE_POINT = { x: 195, y: 400 };
export const SKY_POINT = { x: 60, y: 130 };

const Stack = createNativeStackNavigator();

function HomeScreen({ route }) {
  return <Text>{route.params?.screen ?? 'Home'}</Text>;
}

function TestNavigator({ navigationRef }) {
  const user = useCurrentUser();
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={HomeScreen} />
        {user && <Stack.Screen name="Editor" component={EditorScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function reportLayout(testId, layout) {
  fireEvent(
    screen.getByTestId(testId, { includeHiddenElements: true }),
    'layout',
    {
      nativeEvent: { layout },
    },
  );
}

/** Lays the open editor out on a 390 × 844 screen. */
export function reportEditorLayout() {
  reportLayout('editor-viewport', { x: 0, y: 0, width: 390, height: 844 });
  reportLayout('editor-work-area', { x: 0, y: 100, width: 390, height: 520 });
}

/** Renders a stack whose `openEditor` pushes the editor. Takes `renderWithProviders`' options. */
export async function renderStack(options) {
  const navigationRef = createNavigationContainerRef();
  const onCommit = jest.fn();
  const result = await renderWithProviders(
    <Profiler id="app" onRender={onCommit}>
      <TestNavigator navigationRef={navigationRef} />
    </Profiler>,
    options,
  );
  const services = result.getServices();
  const openEditor = params =>
    act(async () =>
      navigationRef.navigate('Editor', {
        designId: DESIGN_ID,
        module: 'blocker',
        ...params,
      }),
    );
  return { ...result, services, navigationRef, onCommit, openEditor };
}

/** Opens a new design on a 390 × 844 screen, with the guide skipped. `params` go to the route. */
export async function renderNewDesign(options, params) {
  const result = await renderStack(options);
  await result.openEditor({ isNew: true, title: 'Boat', ...params });
  reportEditorLayout();
  pressButton('Skip');
  return result;
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Calls the viewport gesture's `onTouchesDown`, `onTouchesMove` or `onTouchesUp` with one finger. */
export function sendTouch(handlerName, point) {
  const touches = [{ id: 0, ...point }];
  const { handlers } = getByGestureTestId('touch-surface');
  act(() =>
    handlers[handlerName]({ changedTouches: touches, allTouches: touches }),
  );
}

export function tapViewport(point = PLATE_POINT) {
  sendTouch('onTouchesDown', point);
  sendTouch('onTouchesUp', point);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
