import { useClassActions } from '../../hooks/useClassActions';
import { strings } from '../../translations';
import { AsyncButton } from './AsyncButton';

const text = strings.teaching.hiding;

/** @param {{ targetType: 'design' | 'maze' | 'comment', targetId: string }} props.target */
export function HideButton({ classId, target, isHidden, style }) {
  const actions = useClassActions(classId);
  return (
    <AsyncButton
      // A recycled list row must not inherit another target's progress.
      key={target.targetId}
      isCompact
      variant="secondary"
      icon={isHidden ? 'eye' : 'eye-off'}
      label={isHidden ? text.restore : text.hide}
      onPress={() => actions.setHidden(target, !isHidden)}
      style={style}
    />
  );
}
