import { act } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';

import { ToastHost } from '../../src/components/ToastHost';
import { createFakeApi } from './createFakeApi';
import { createFakeMaker } from './fakeGalleryRoutes';
import { renderWithSocket } from './renderWithSocket';

/**
 * Opens `routeName` for a teacher with one class. `members` are fields of a fake class member, whose
 * `student` holds fields of a maker. The route's `userId` is the first member's. `setUpApi(fakeApi)`
 * runs before the first request.
 */
export async function renderTeacherScreen(
  routeName,
  Screen,
  { classFields, members = [], setUpApi } = {},
) {
  const fakeApi = createFakeApi();
  const { database } = fakeApi;
  const schoolClass = database.addClass(classFields);
  const [firstMember] = members.map(({ student, ...fields }) =>
    database.addClassMember(schoolClass.id, {
      student: createFakeMaker(student),
      ...fields,
    }),
  );
  setUpApi?.(fakeApi);
  const params = { classId: schoolClass.id, userId: firstMember?.student.id };

  const result = await renderWithSocket({
    screens: {
      [routeName]: ({ navigation }) => (
        <Screen navigation={navigation} route={{ params }} />
      ),
    },
    overlay: <ToastHost />,
    user: { role: 'teacher' },
    fakeApi,
  });
  await act(() => setImmediate());
  return { ...result, database, schoolClass, firstMember };
}
