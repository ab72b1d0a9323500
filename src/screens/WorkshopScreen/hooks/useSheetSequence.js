import { useRef, useState } from 'react';

/**
 * Shows named sheets one after another. Each step waits until the current
 * sheet has hidden, because iOS presents one modal at a time.
 */
export function useSheetSequence(firstSheetName, onFinish) {
  const [visibleSheetName, setVisibleSheetName] = useState(firstSheetName);
  const nextStepRef = useRef(null);

  function hideSheet(nextStep) {
    nextStepRef.current = nextStep;
    setVisibleSheetName(null);
  }

  function finishWith(action) {
    hideSheet(() => {
      onFinish();
      action();
    });
  }

  return {
    finishWith,
    showSheet: sheetName => hideSheet(() => setVisibleSheetName(sheetName)),
    getSheetProps: sheetName => ({
      isVisible: visibleSheetName === sheetName,
      onClose: () => hideSheet(onFinish),
      onHidden: () => nextStepRef.current(),
    }),
  };
}
