import { strings } from '../../translations';
import { Chip } from '../Chip';

export function HiddenChip() {
  return (
    <Chip
      tone="warning"
      icon="eye-off"
      label={strings.teaching.hiding.hiddenChip}
    />
  );
}
