import { strings } from '../../translations';
import { showToast } from '../toast';

/** Confirms that the lesson or unit `title` is assigned, and closes the screens above the class's. */
export function returnToClass(navigation, classId, title) {
  showToast({
    type: 'success',
    message: strings.assignments.library.assignedToast(title),
  });
  navigation.popTo('Class', { classId }, { merge: true });
}
