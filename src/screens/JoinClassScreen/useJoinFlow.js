import dayjs from 'dayjs';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { DEFAULT_HEROES } from '../../components/viewport/hero/defaultHeroes';
import { useSession } from '../../hooks/useSession';

function createInitialAnswers() {
  return {
    joinCode: '',
    preview: null,
    age: null,
    displayName: null,
    // Random, so that children who keep the suggestion can still be told apart.
    defaultHeroIndex: Math.floor(Math.random() * DEFAULT_HEROES.length),
    pictureIds: [],
    mutationId: createUuid(),
  };
}

/** The answers and the current step. `registration` is set once the account exists. */
export function useJoinFlow() {
  const { createClassAccount } = useSession();
  const [answers, setAnswers] = useState(createInitialAnswers);
  const [stepIndex, setStepIndex] = useState(0);
  const [isJoining, setIsJoining] = useState(false);
  const [registration, setRegistration] = useState(null);

  // An unchanged request keeps its id, so that a retry after a lost reply makes no second account.
  function updateAnswers(changes) {
    setAnswers(current => ({
      ...current,
      ...changes,
      mutationId: createUuid(),
    }));
  }

  async function joinClass() {
    const { joinCode, displayName, defaultHeroIndex, pictureIds } = answers;
    setIsJoining(true);
    try {
      setRegistration(
        await createClassAccount({
          mutationId: answers.mutationId,
          joinCode,
          displayName,
          defaultHeroIndex,
          pictureIds,
          // The latest birth year that fits the age, so the under-13 rules never end early.
          birthYear: dayjs().year() - answers.age,
          hasHadBirthday: true,
        }),
      );
    } finally {
      setIsJoining(false);
    }
  }

  return {
    answers,
    stepIndex,
    isJoining,
    registration,
    updateAnswers,
    joinClass,
    showNextStep: () => setStepIndex(stepIndex + 1),
    showPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
