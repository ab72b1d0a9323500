import { setImmediate } from 'node:timers/promises';

import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/fakes/renderWithProviders';

/** Runs `action`, and then everything that the fakes answer without a timer. */
export function runAndFlush(action) {
  return act(async () => {
    await action?.();
    await setImmediate();
  });
}

export function returnToForeground() {
  return runAndFlush(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

/** Renders `useValue` for a signed-in user. `current` is its latest result. */
export async function renderDataHook(useValue, options) {
  const app = {
    /** Starts the app again on the same storage. */
    async restart() {
      // redux-persist writes one slice per timer tick.
      await act(() => new Promise(resolve => setTimeout(resolve, 20)));
      const { unmount, fakeApi, platform, user } = app;
      unmount();
      const result = await renderWithProviders(<HookProbe />, {
        fakeApi,
        platform,
        user: null,
      });
      Object.assign(app, result, { user });
    },
  };
  function HookProbe() {
    app.current = useValue();
    return null;
  }
  return Object.assign(app, await renderWithProviders(<HookProbe />, options));
}
