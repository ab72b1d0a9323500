import { LESSON_MINUTES, listTimedSteps } from '../lessonTiming';

test.each(['easy', 'medium', 'hard'])(
  'the five steps fill a lesson of difficulty %s',
  difficulty => {
    const steps = listTimedSteps(difficulty);
    expect(steps).toHaveLength(5);
    expect(steps.at(-1).endMinute).toBe(LESSON_MINUTES);
  },
);
