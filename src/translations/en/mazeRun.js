export const mazeRun = {
  runAgain: 'Run again',
  coinCount: (count, totalCount) => `${count} of ${totalCount} coins`,
  player: {
    go: 'Go!',
    timer: 'Time',
    timeToBeat: time => `Time to beat ${time}`,
    quit: 'Stop running',
    leave: 'Leave the maze',
    showFirstPerson: "See through your hero's eyes",
    showTopDown: 'See from above',
    running: 'Running',
    position: (row, column, directions) =>
      `Row ${row}, column ${column}. You can go ${directions.join(' or ')}.`,
    controls: {
      up: 'Go up',
      right: 'Go right',
      down: 'Go down',
      left: 'Go left',
    },
    relativeControls: {
      up: 'Go forward',
      right: 'Turn right',
      down: 'Turn around',
      left: 'Turn left',
    },
    quitSheet: {
      title: 'Stop this run?',
      message: "The clock is still ticking. If you stop, this run won't count.",
      confirm: 'Stop',
      cancel: 'Keep running',
    },
    interrupted: {
      title: 'Welcome back!',
      message:
        'A run stops when you leave the app, so that times are fair for everyone. Ready for another go?',
    },
    expired: {
      title: 'Time for a breather',
      message:
        'A run can last for an hour, or 5,000 steps. Ready for a fresh start?',
    },
  },
};
