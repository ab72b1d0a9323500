import { lessonPlans } from './lessonPlans';

const DAYS_IN_WEEK = 7;
const NEAR_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const createLoadError = title => ({
  title,
  message: 'Nothing is lost. Please try again.',
  offlineMessage: 'Connect to the internet and try again.',
});

export const assignments = {
  /** `date` is a dayjs object, `dayCount` days after today. */
  due: (date, dayCount) => {
    const isThisWeek = dayCount > 0 && dayCount < DAYS_IN_WEEK;
    const day =
      NEAR_DAY_NAMES[dayCount] ??
      date.format(isThisWeek ? 'dddd' : 'ddd D MMM');
    return `${dayCount < 0 ? 'Was due' : 'Due'} ${day}`;
  },
  statuses: {
    not_started: 'Not started',
    in_progress: 'In progress',
    submitted: 'Submitted',
    late: 'Late',
  },
  submittedCount: (count, total) =>
    total === 0 ? 'No students yet' : `${count} of ${total} submitted`,
  lateCount: count => `${count} late`,
  unitLesson: ({ title, lessonNumber }) => `${title} · Lesson ${lessonNumber}`,
  assignChallenge: 'Assign a challenge',

  list: {
    upcoming: 'Open now',
    earlier: 'Past the due date',
    empty: {
      title: 'Set the first challenge',
      message: 'Each one comes with a 45-minute lesson plan and a rubric.',
    },
    error: createLoadError('We couldn’t load the assignments'),
  },

  library: {
    today: 'Today’s challenge',
    assignToday: 'Assign today’s challenge',
    assign: 'Assign',
    assigned: 'Assigned',
    seeProgress: 'See progress',
    unitsTitle: 'Six-week units',
    unitCaption: (ages, count) => `Ages ${ages} · ${count} lessons`,
    templatesTitle: 'All challenges',
    filters: {
      difficulty: 'Difficulty',
      module: 'Design tool',
      curriculumTag: 'Topic',
    },
    noMatch: {
      title: 'No challenge fits all of those',
      action: 'Clear the filters',
    },
    error: createLoadError('We couldn’t load the challenges'),
    retired: {
      title: 'This lesson has left the library',
      message: 'Your class can still build it and hand it in.',
    },
    assignedToast: title => `${title} is assigned`,
  },

  unit: {
    title: 'Unit',
    lessonsTitle: 'Week by week',
    lesson: number => `Lesson ${number}`,
    printTitle: 'The print',
    assign: 'Assign all six lessons',
    startFrom: date => `Assign from ${date.format('ddd D MMM')}`,
    dateTitle: 'When is lesson 1 due?',
    schedule: lastDate =>
      `One lesson is due each week, until ${lastDate.format('D MMMM')}.`,
    movedNote: 'Lessons that are already assigned move to these dates.',
  },

  dueDate: {
    title: 'When is it due?',
    shortcuts: 'Quick dates',
    inDays: { 0: 'Today', 1: 'Tomorrow', 7: 'In a week' },
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    month: date => date.format('MMMM YYYY'),
    day: date => date.format('dddd D MMMM'),
    assignFor: date => `Assign for ${date.format('ddd D MMM')}`,
    moveTo: date => `Move to ${date.format('ddd D MMM')}`,
  },

  detail: {
    title: 'Assignment',
    changeDate: 'Due date',
    changeDateLabel: 'Change the due date',
    lessonPlan: 'Lesson plan',
    group: (name, count) => `${name} · ${count}`,
    goalCount: (metCount, count) => `${metCount} of ${count} goals`,
    afterDueDate: 'after the due date',
    hasFeedback: 'Feedback sent',
    noStudents: 'Students who join the class get this challenge straight away.',
    withdraw: {
      label: 'Withdraw the assignment',
      title: 'Withdraw this assignment?',
      message:
        'Students keep their designs and XP. If you assign it again, their work and your feedback come back with it.',
      confirm: 'Withdraw',
      cancel: 'Keep it',
      done: 'Assignment withdrawn',
    },
    error: createLoadError('We couldn’t load this assignment'),
    missing: {
      title: 'This isn’t here any more',
      message: 'The assignment was withdrawn, or the student left the class.',
    },
  },

  work: {
    previous: 'Previous student',
    next: 'Next student',
    submittedOn: date => `Handed in ${date.format('ddd D MMM')}`,
    example: 'Example',
    seeDesigns: 'See their designs',
    reflectionTitle: 'Their reflection',
    notSubmitted: 'Nothing handed in yet. A kind word may help.',
    designUnavailable:
      'This design was deleted, or is a remix from another class.',
    beforeJoining:
      'They finished this before joining, so the design is private.',
  },

  feedback: {
    title: name => `Feedback for ${name}`,
    write: 'Send feedback',
    change: 'Change feedback',
    label: 'Your message',
    suggestionsTitle: 'Add a phrase',
    suggestions: {
      submitted: [
        'You thought carefully about who this is for.',
        'I like how you tested it and made it better.',
        'Great start! Which goal could you try next?',
      ],
      open: [
        'Start with the base, then build upwards.',
        'Try one goal at a time. You can do it!',
        'Come and find me if you are stuck.',
      ],
    },
    empty: 'Write a few words first.',
    tooLong: limit => `Feedback can have up to ${limit} characters.`,
    send: 'Send',
    sent: 'Feedback sent',
    yours: 'Your feedback',
  },

  student: {
    sectionTitle: 'From your teacher',
    showMore: count => `Show ${count} more`,
    hasFeedback: 'Teacher’s note',
    feedbackFrom: name => `${name} says`,
  },

  lessonPlans,
};
