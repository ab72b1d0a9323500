import { useState } from 'react';
import { useMazeLibrary } from '../../../hooks/useMazes';
import { findShortestPath } from '../../../maze/solver';
import { strings } from '../../../translations';

const text = strings.mazeBuilder;

/**
 * Alternates between the publish sheet and the test run. Both use the stored maze, so each starts
 * with a save. A run from the Try button counts as the test run.
 */
export function usePublishFlow({ mazeId, saver, onHint }) {
  const library = useMazeLibrary();
  /** @type {['editing' | 'sheet' | 'testRun' | 'trialRun', Function]} */
  const [mode, setMode] = useState('editing');
  const { document } = saver;

  const showSaveFailure = () =>
    onHint({ icon: 'alert-circle', message: text.saveFailure.notice });

  /** Without a path, the sheet opens to say so. After a failed save, the builder shows a notice. */
  async function enterMode(newMode) {
    if (!findShortestPath(document.layout)) {
      setMode('sheet');
    } else if (await saver.saveOnRequest({ allowsEmpty: true })) {
      setMode(newMode);
    }
  }

  async function finishRun(result) {
    try {
      await library.saveTestRun(mazeId, document.layout, result);
    } catch {
      setMode('editing');
      showSaveFailure();
      return;
    }
    setMode(mode === 'testRun' ? 'sheet' : 'editing');
    if (mode === 'trialRun') {
      onHint({ icon: 'flag-checkered', message: text.hints.testRunFinished });
    }
  }

  return {
    isSheetOpen: mode === 'sheet',
    isRunning: mode === 'testRun' || mode === 'trialRun',
    startPublishing: () => enterMode('sheet'),
    tryMaze: () => enterMode('trialRun'),
    startRun: () => setMode('testRun'),
    finishRun,
    quitRun: () => setMode('editing'),
    closeSheet: () => setMode('editing'),
  };
}
