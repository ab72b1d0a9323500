import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, useSyncExternalStore } from 'react';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { colors } from '../../theme';
import { strings } from '../../translations';

/**
 * Holds back the header's button, Android's back and the iOS swipe until the
 * design is saved, and asks the user if it cannot be.
 */
export function LeaveGuard({ saver, text = strings.editor.saveFailure }) {
  const navigation = useNavigation();
  const hasUnsavedChanges = useSyncExternalStore(
    saver.subscribe,
    saver.hasUnsavedChanges,
  );
  const [isAsking, setIsAsking] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const pendingAction = useRef(null);
  const shouldLeaveOnHide = useRef(false);

  async function saveDesign() {
    setIsSaving(true);
    const isSaved = await saver.save({ shouldUpload: true });
    setIsSaving(false);
    return isSaved;
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaving) {
      return;
    }
    pendingAction.current = data.action;
    if (await saveDesign()) {
      navigation.dispatch(data.action);
    } else {
      setIsAsking(true);
    }
  });

  // iOS cannot remove a screen while it presents a modal, so the sheet closes first.
  function closeSheet({ shouldLeave }) {
    shouldLeaveOnHide.current = shouldLeave;
    setIsAsking(false);
  }

  async function retrySave() {
    if (await saveDesign()) {
      closeSheet({ shouldLeave: true });
    }
  }

  return (
    <Sheet
      isVisible={isAsking}
      title={text.title}
      onClose={() => closeSheet({ shouldLeave: false })}
      onHidden={() =>
        shouldLeaveOnHide.current && navigation.dispatch(pendingAction.current)
      }
    >
      <AppText color={colors.textSecondary}>{text.message}</AppText>
      <Button
        icon="refresh"
        label={text.retry}
        isLoading={isSaving}
        onPress={retrySave}
      />
      <Button
        variant="secondary"
        label={text.keepBuilding}
        onPress={() => closeSheet({ shouldLeave: false })}
      />
      <Button
        variant="danger"
        label={text.leave}
        onPress={() => closeSheet({ shouldLeave: true })}
      />
    </Sheet>
  );
}
