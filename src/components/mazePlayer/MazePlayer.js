import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';
import { useCelebrationHold } from '../../hooks/useCelebrationHold';
import { strings } from '../../translations';
import { ConfirmSheet } from '../ConfirmSheet';
import { RunStoppedState } from './RunStoppedState';
import { RunView } from './RunView';
import { useRunController } from './useRunController';
import { useRunState } from './useRunState';

/** @typedef {{ moves: [string, number][], timeMs: number, coinsCollected: number }} RunResult */

export const CELEBRATION_MS = 1300;

function RunAttempt({
  layout,
  onStart,
  onExitReached,
  onFinish,
  onQuit,
  onRestart,
  ...viewProps
}) {
  const controller = useRunController(layout);
  const phase = useRunState(controller, 'phase');
  /** @type {['hidden' | 'visible' | 'closing', Function]} */
  const [sheetState, setSheetState] = useState('hidden');
  const isActive = phase === 'countdown' || phase === 'running';
  // One update can take a short run from the countdown to the exit.
  const hasStarted = phase === 'running' || phase === 'finished';

  function requestQuit() {
    // This advances the run, which may end it. A sheet that never opens never calls `onHidden`.
    controller.clearInputs();
    const { phase: currentPhase } = controller.getState();
    if (currentPhase === 'running') {
      setSheetState('visible');
    } else if (currentPhase !== 'finished') {
      onQuit();
    }
    return true;
  }

  const reportStart = useEffectEvent(() => onStart?.());
  const reportExit = useEffectEvent(() =>
    onExitReached?.(controller.getResult()),
  );
  const reportFinish = useEffectEvent(() => onFinish(controller.getResult()));
  const handleBackPress = useEffectEvent(requestQuit);

  useEffect(() => {
    if (hasStarted) {
      reportStart();
    }
  }, [hasStarted]);

  useEffect(() => {
    if (phase === 'finished') {
      reportExit();
    }
  }, [phase]);

  // `onFinish` may unmount the player, which iOS does not allow while a modal is visible.
  useEffect(() => {
    if (phase === 'finished' && sheetState === 'hidden') {
      const timeoutId = setTimeout(() => reportFinish(), CELEBRATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [phase, sheetState]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <>
      {isActive || phase === 'finished' ? (
        <RunView
          controller={controller}
          onQuitPress={requestQuit}
          {...viewProps}
        />
      ) : (
        <RunStoppedState phase={phase} onRestart={onRestart} onQuit={onQuit} />
      )}
      <ConfirmSheet
        isVisible={sheetState === 'visible' && isActive}
        text={strings.mazeRun.player.quitSheet}
        confirmIcon="exit-run"
        onClose={() => setSheetState('closing')}
        onHidden={() => setSheetState('hidden')}
        onConfirm={onQuit}
      />
    </>
  );
}

/**
 * Fills its parent with a run of `layout`, from the countdown to the exit. It needs no network.
 *
 * @param {object} props
 * @param {import('../../maze/grid').MazeLayout} props.layout
 * @param {{ moves: [string, number][], maker?: object }} [props.replay] Drawn as `maker`'s hero, or the user's.
 * @param {number} [props.targetMs] The time to beat.
 * @param {() => void} [props.onStart] Runs when a countdown ends, so again after a restart.
 * @param {(result: RunResult) => void} [props.onExitReached] Runs at once, so that the run can be stored.
 * @param {(result: RunResult) => void} props.onFinish Runs after the celebration.
 * @param {() => void} props.onQuit
 */
export function MazePlayer(props) {
  const [attemptIndex, setAttemptIndex] = useState(0);
  useCelebrationHold(true);
  return (
    <RunAttempt
      key={attemptIndex}
      onRestart={() => setAttemptIndex(attemptIndex + 1)}
      {...props}
    />
  );
}
