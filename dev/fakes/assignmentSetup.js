import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { runUntilIdle } from './challengeSetup';
import { renderWithNavigation } from './renderWithNavigation';

export const CLASS_ID = '7d5d3a52-1f0b-4b7e-9a3c-2f6d8c1e4b90';

export const getDateAfter = dayCount =>
  dayjs().add(dayCount, 'day').format('YYYY-MM-DD');

/** The `assignment` of a student's challenge that is due in `dayCount` days. */
export function createStudentAssignment(dayCount, fields) {
  return {
    id: randomUUID(),
    challengeId: randomUUID(),
    dueDate: getDateAfter(dayCount),
    className: 'Otters',
    teacherName: 'Ms Okoro',
    feedback: null,
    ...fields,
  };
}

/** Opens the route `name` above the class's screen, as a teacher. `press` waits for what it starts. */
export async function renderTeacherRoute({ fakeApi, screens, name, params }) {
  const { navigation, getServices } = await renderWithNavigation({
    fakeApi,
    user: { role: 'teacher' },
    screens: { Class: () => null, ...screens },
  });
  const services = getServices();
  await runUntilIdle(services, () =>
    navigation.navigate(name, { classId: CLASS_ID, ...params }),
  );
  await runUntilIdle(services, () => {});
  return {
    navigation,
    press(label, role = 'button') {
      fireEvent.press(screen.getByRole(role, { name: label }));
      return runUntilIdle(services, () => {});
    },
  };
}
