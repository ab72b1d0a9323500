import { getLocalDate } from '../../config/localDate';

/** A finished assignment stays current until its due date, and on the day that it was handed in. */
function isCurrentAssignment({ assignment, submission }, localDate) {
  return (
    Boolean(assignment) &&
    (!submission ||
      assignment.dueDate >= localDate ||
      getLocalDate(submission.submittedAt) === localDate)
  );
}

/** Whether one of `classChallenges` is `daily` itself, or makes starting it pointless. */
function isSuperseded(daily, classChallenges) {
  return classChallenges.some(
    ({ id, slug }) =>
      id === daily.id ||
      (slug === daily.slug && daily.status === 'not_started'),
  );
}

/**
 * Groups `ChallengeView`s so that each shows once. `assigned` has the current assignments, the
 * open ones first, and other class challenges join `past`. `isTodayAssigned` means that one of
 * `assigned` stands in for `today`.
 */
export function mergeClassChallenges(
  { today, past, classChallenges },
  localDate,
) {
  // Two classes that assign one template can yield the same challenge.
  const distinct = classChallenges.filter(
    ({ id }, index) =>
      classChallenges.findIndex(other => other.id === id) === index,
  );
  const current = distinct.filter(item => isCurrentAssignment(item, localDate));
  return {
    assigned: [
      ...current.filter(({ submission }) => !submission),
      ...current.filter(({ submission }) => submission),
    ],
    today,
    isTodayAssigned: Boolean(today) && isSuperseded(today, current),
    past: [
      ...distinct.filter(item => !current.includes(item)),
      ...past.filter(daily => !isSuperseded(daily, distinct)),
    ].sort((first, second) => second.date.localeCompare(first.date)),
  };
}
