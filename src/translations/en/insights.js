const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const insights = {
  tab: 'Insights',
  empty: {
    title: 'Your charts start here',
    message:
      'Once students join and start designing, you will see their progress and who may need help.',
  },
  fraction: (count, total) => `${count} of ${total}`,
  help: {
    title: 'May need help',
    nobody: 'Everyone is keeping up.',
    showAll: count => `Show all ${count}`,
    reasons: {
      overdue: count => `${formatCount(count, 'assignment')} overdue`,
      inactive: count => `Not active for ${count} days`,
      missed_goals: count =>
        `Missed half or more of the goals in the last ${count} challenges`,
      finds_tricky: count => `Found the last ${count} challenges tricky`,
    },
  },
  activity: {
    title: 'Weekly activity',
    caption: 'By the Monday that starts each week',
    thisWeek: 'Now',
    metrics: {
      activeStudentCount: 'Active students',
      submissionCount: 'Handed in',
    },
    describeWeek: (date, { activeStudentCount, submissionCount }) =>
      `Week of ${date}: ${formatCount(
        activeStudentCount,
        'active student',
      )}, ${submissionCount} handed in`,
  },
  completion: {
    title: 'Completion by assignment',
    empty: 'Assign a challenge to see who has handed it in.',
  },
  coverage: {
    title: 'Curriculum coverage',
    frameworks: {
      topics: 'Topics',
      england: 'England',
      australia: 'Australia',
      ngss: 'NGSS',
    },
    caption: (coveredCount, total) =>
      `${coveredCount} of ${total} covered. Each bar counts the students who have handed in work on it.`,
    notCovered: 'Not yet',
    describeItem: (name, count, total) =>
      `${name}: ${count} of ${formatCount(total, 'student')}`,
  },
  csv: {
    action: 'Export table (CSV)',
    fileSuffix: 'students.csv',
    failed: "The table couldn't be shared. Please try again.",
  },
  printing: {
    open: 'Print files',
    title: 'Print files for the class',
    summary: count =>
      `${formatCount(
        count,
        'model',
      )} in one ZIP of STL files, each named after its student.`,
    maxSize: 'Maximum size (optional)',
    maxSizeHint: 'Bigger models shrink so that their longest side fits.',
    start: 'Make ZIP',
    progress: (number, total) => `Model ${number} of ${total}…`,
    share: 'Share ZIP',
    restart: 'Make again',
    fileSuffix: 'print-files.zip',
    ready: (count, total) =>
      `${count} of ${formatCount(total, 'model')} in the ZIP`,
    noWarnings: 'No print warnings.',
    warningCount: count =>
      `Check ${formatCount(count, 'model')} before you print.`,
    nothingExported: 'No model could be exported.',
    size: sizeMm =>
      `${sizeMm.map(size => Math.round(size * 10) / 10).join(' × ')} mm`,
    shrunk: 'Shrunk to fit',
    warnings: {
      too_small: 'Very thin: one side is under 2 mm',
      too_large: 'Very big: over 250 mm',
      loose_parts: 'Loose parts: not all joined together',
    },
    failures: {
      design_unavailable:
        'Left out: deleted, from another class, or handed in before joining',
      download_failed:
        "Left out: couldn't be downloaded. Check your connection",
      scene_version_unsupported:
        'Left out: needs a newer version of Shapeshore',
      holes_remove_everything: 'Left out: its holes cut everything away',
      too_many_triangles: 'Left out: too complicated to export',
      unknown: "Left out: couldn't be exported",
    },
    notesFileName: 'Print-notes.txt',
    shareFailed: "The ZIP couldn't be shared. Please try again.",
  },
};
