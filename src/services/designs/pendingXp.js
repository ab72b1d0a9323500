import { getLocalDate } from '../../config/localDate';

const FIRST_SAVE_XP = 10;
const MAX_DAILY_FIRST_SAVES = 5;
const VALUE_NAME = 'firstSaveAwards';

/** Estimates the first-save XP that uploads will earn today. Only the server awards any. */
export function createPendingXpEstimator({ userStorage, getNowMs }) {
  let awards = null;
  const getToday = () => getLocalDate(getNowMs());
  const listAwardedIds = () =>
    awards?.date === getToday() && Array.isArray(awards.designIds)
      ? awards.designIds
      : [];

  return {
    async loadAwards() {
      awards = await userStorage.readValue(VALUE_NAME);
    },

    /** Resolves with false if the award is known already, as it is when a reply is repeated. */
    async recordAward(designId) {
      if (listAwardedIds().includes(designId)) {
        return false;
      }
      awards = { date: getToday(), designIds: [...listAwardedIds(), designId] };
      await Promise.allSettled([userStorage.writeValue(VALUE_NAME, awards)]);
      return true;
    },

    getPendingXp(designCount) {
      const remainingCount = Math.max(
        0,
        MAX_DAILY_FIRST_SAVES - listAwardedIds().length,
      );
      return FIRST_SAVE_XP * Math.min(designCount, remainingCount);
    },
  };
}
