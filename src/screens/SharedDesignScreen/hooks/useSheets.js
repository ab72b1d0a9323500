import { useEffect, useRef, useState } from 'react';

/**
 * Shows one named sheet at a time. `subject` is a copy of what the sheet is about, so the sheet
 * can finish closing after its design or comment has left the cache.
 */
export function useSheets({ isDesignUnavailable }) {
  const [visibleName, setVisibleName] = useState(null);
  const [subject, setSubject] = useState(null);
  const nextStepRef = useRef(null);

  // A report makes the design unavailable by itself, and its sheet goes on to thank the user.
  const isObsolete = isDesignUnavailable && visibleName !== 'report';
  useEffect(() => {
    if (isObsolete) {
      setVisibleName(null);
    }
  }, [isObsolete, visibleName]);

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
