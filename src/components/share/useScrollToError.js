import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { spacing } from '../../theme';

/**
 * Scrolls the first field of `fieldNames` that has an error to the top, after a submit or a
 * refusal. Returns `getLayoutHandler(name)`, for that field's direct child of the scroll view.
 */
export function useScrollToError({ control, scrollRef, fieldNames }) {
  const { errors, submitCount } = useFormState({ control });
  const offsetsRef = useRef({});
  const pendingNameRef = useRef(null);
  const errorName = fieldNames.find(name => errors[name]);
  const refusedName = fieldNames.find(name => errors[name]?.type === 'server');
  const trigger = `${submitCount}/${refusedName}`;
  const handledTriggerRef = useRef(null);

  function scrollToPendingField() {
    const offset = offsetsRef.current[pendingNameRef.current];
    if (offset !== undefined) {
      pendingNameRef.current = null;
      scrollRef.current?.scrollTo({ y: offset - spacing.sm, animated: false });
    }
  }

  // An error that appears during typing does not scroll.
  useEffect(() => {
    if (handledTriggerRef.current !== trigger) {
      handledTriggerRef.current = trigger;
      pendingNameRef.current = errorName;
      scrollToPendingField();
    }
  });

  return name => event => {
    offsetsRef.current[name] = event.nativeEvent.layout.y;
    scrollToPendingField();
  };
}
