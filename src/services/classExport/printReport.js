import { strings } from '../../translations';

const text = strings.insights.printing;

/**
 * @typedef {object} ModelResult Has either `failureCode`, or `fileName` and `sizeMm`.
 * @property {string} userId
 * @property {string} name
 * @property {string[]} warnings
 * @property {string} [fileName]
 * @property {number[]} [sizeMm]
 * @property {boolean} [isShrunk]
 * @property {string} [failureCode]
 */

export function listProblems({ failureCode, warnings }) {
  return failureCode
    ? [text.failures[failureCode] ?? text.failures.unknown]
    : warnings.map(warning => text.warnings[warning]);
}

export function describeSize({ sizeMm, isShrunk }) {
  return [text.size(sizeMm), isShrunk && text.shrunk]
    .filter(Boolean)
    .join(' · ');
}

/** Failures come first, then models with warnings. The order is otherwise unchanged. */
export function sortByUrgency(results) {
  const hasWarnings = ({ warnings }) => warnings.length > 0;
  return [
    ...results.filter(result => result.failureCode),
    ...results.filter(hasWarnings),
    ...results.filter(result => !result.failureCode && !hasWarnings(result)),
  ];
}

/** Plain text with Windows line endings. */
export function formatPrintNotes(title, results) {
  const paragraphs = sortByUrgency(results).map(result => {
    const problems = listProblems(result);
    const details = [
      ...(result.fileName ? [result.fileName, describeSize(result)] : []),
      ...(problems.length > 0 ? problems : [text.noWarnings]),
    ];
    return [result.name, ...details].join('\r\n  ');
  });
  return `${[title, ...paragraphs].join('\r\n\r\n')}\r\n`;
}
