import { renderHook } from '@testing-library/react-native';
import { showToast } from '../../components/toast';
import { useXpAwardListener } from '../useXpAwardListener';
import { useChallengeResultHold, useXpToasts } from '../useXpToasts';

jest.mock('../../components/toast');
jest.mock('../useXpAwardListener');

function awardChallengeXp({ level, isResultShown, isCelebrating }) {
  const enqueueToast = jest.fn();
  renderHook(() => {
    useChallengeResultHold(isResultShown);
    useXpToasts({ enqueueToast, isCelebrating });
  });
  const [listener] = useXpAwardListener.mock.lastCall;
  listener({
    reason: 'challenge',
    xpAwarded: 50,
    previousLevel: 1,
    user: { level },
  });
  return enqueueToast;
}

test('challenge XP is worded by its reason', () => {
  expect(awardChallengeXp({ level: 1 })).toHaveBeenCalledWith({
    type: 'xp',
    message: '+50 XP for your challenge!',
  });
});

test('challenge XP has no toast while the hand-in result shows it', () => {
  const enqueueToast = awardChallengeXp({ level: 2, isResultShown: true });

  expect(enqueueToast).not.toHaveBeenCalled();
  expect(showToast).not.toHaveBeenCalled();
});

test('a level-up during a celebration is queued', () => {
  const enqueueToast = awardChallengeXp({ level: 2, isCelebrating: true });

  expect(enqueueToast).toHaveBeenCalledTimes(1);
  expect(showToast).not.toHaveBeenCalled();
});
