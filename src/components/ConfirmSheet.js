import { colors } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * Asks before an action that discards something. `text` holds `title`,
 * `message`, `confirm` and `cancel`; `children` show what is affected.
 */
export function ConfirmSheet({
  text,
  confirmIcon,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  return (
    <Sheet title={text.title} onClose={onClose} {...sheetProps}>
      <AppText color={colors.textSecondary}>{text.message}</AppText>
      {children}
      <Button
        variant="danger"
        icon={confirmIcon}
        label={text.confirm}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={text.cancel} onPress={onClose} />
    </Sheet>
  );
}
