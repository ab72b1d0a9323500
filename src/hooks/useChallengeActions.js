import { useUserServices } from './useUserServices';

/** `{ submitChallenge, retrySubmission }` of the current user; see `createChallengeActions`. */
export function useChallengeActions() {
  return useUserServices()?.challengeActions ?? {};
}
