import { useRef, useState } from 'react';

/**
 * Shows one named sheet at a time. `subject` is a copy of what the sheet is about, so the sheet
 * can finish closing after that item has left the cache.
 */
export function useNamedSheets() {
  const [visibleName, setVisibleName] = useState(null);
  const [subject, setSubject] = useState(null);
  const nextStepRef = useRef(null);

  function openSheet(name, newSubject) {
    if (newSubject) {
      setSubject(newSubject);
    }
    setVisibleName(name);
  }

  /** iOS presents one modal at a time, so `nextStep` waits until the sheet has hidden. */
  function closeSheet(nextStep = null) {
    nextStepRef.current = nextStep;
    setVisibleName(null);
  }

  function runNextStep() {
    const nextStep = nextStepRef.current;
    nextStepRef.current = null;
    nextStep?.();
  }

  return {
    visibleName,
    subject,
    openSheet,
    closeSheet,
    replaceSheet: name => closeSheet(() => openSheet(name)),
    getSheetProps: name => ({
      isVisible: visibleName === name,
      onClose: () => closeSheet(),
      onHidden: runNextStep,
    }),
  };
}
