/* global performance */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { RunController } from '../../maze/run/RunController';

export const TICK_INTERVAL_MS = 50;

/** Starts one attempt at `layout`, and interrupts it if the app enters the background. */
export function useRunController(layout) {
  const [controller] = useState(
    () => new RunController(layout, () => performance.now()),
  );

  // Frames also update the controller. The interval keeps the run going when none is drawn.
  useEffect(() => {
    controller.startCountdown();
    const intervalId = setInterval(
      () => controller.updateRun(),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [controller]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        controller.interruptRun();
      } else if (appState === 'inactive') {
        controller.clearInputs();
      }
    });
    return () => subscription.remove();
  }, [controller]);

  return controller;
}
