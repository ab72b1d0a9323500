import { useUserServicesValue } from './useUserServices';

const NO_RECORDS = new Map();

/** This device's `SubmissionRecord`s by challenge id. */
export function useSubmissionRecords() {
  return useUserServicesValue(
    ({ getSubmissionRecords }) => getSubmissionRecords(),
    NO_RECORDS,
  );
}
