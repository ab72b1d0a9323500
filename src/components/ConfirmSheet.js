import { useRef } from 'react';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/**
 * Asks before an action that discards something. `text` holds `title`, `message`,
 * `confirm` and `cancel`; `children` show what is affected. Either answer calls
 * `onClose`. `onConfirm` runs once the sheet has hidden, so it may remove the screen.
 */
export function ConfirmSheet({
  text,
  confirmIcon,
  onConfirm,
  onClose,
  onHidden,
  children,
  ...sheetProps
}) {
  const isConfirmedRef = useRef(false);

  function closeSheet(isConfirmed) {
    isConfirmedRef.current = isConfirmed;
    onClose();
  }

  function handleHidden() {
    onHidden?.();
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      onConfirm();
    }
  }

  return (
    <Sheet
      title={text.title}
      onClose={() => closeSheet(false)}
      onHidden={handleHidden}
      {...sheetProps}
    >
      <AppText color={colors.textSecondary}>{text.message}</AppText>
      {children}
      <Button
        variant="danger"
        icon={confirmIcon}
        label={text.confirm}
        onPress={() => closeSheet(true)}
      />
      <Button
        variant="secondary"
        label={text.cancel}
        onPress={() => closeSheet(false)}
      />
    </Sheet>
  );
}
