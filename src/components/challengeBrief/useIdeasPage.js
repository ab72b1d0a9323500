import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Whether the second page is open, which needs `isAvailable`. While it is, the back button and
 * the system's back gesture return to the first page instead of leaving the screen.
 */
export function useIdeasPage(isAvailable) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isRequested, setIsRequested] = useState(false);
  const isOpen = isRequested && isAvailable;

  usePreventRemove(isOpen && isFocused, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setIsRequested(false);
    } else {
      navigation.dispatch(action);
    }
  });

  return { isOpen, open: () => setIsRequested(true) };
}
