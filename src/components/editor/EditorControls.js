import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { ZoomControls } from '../viewport/ZoomControls';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.editor;

/** The row above the toolbar: history, then `actions` or else the guide and camera buttons. */
export function EditorControls({
  document,
  camera,
  actions,
  onFrame,
  onOpenGuide,
}) {
  const canUndo = useSyncExternalStore(document.subscribe, () =>
    document.canUndo(),
  );
  const canRedo = useSyncExternalStore(document.subscribe, () =>
    document.canRedo(),
  );

  return (
    <View pointerEvents="box-none" style={styles.row}>
      <IconButton
        icon="undo"
        label={text.undo}
        isDisabled={!canUndo}
        onPress={() => document.undo()}
      />
      <IconButton
        icon="redo"
        label={text.redo}
        isDisabled={!canRedo}
        onPress={() => document.redo()}
      />
      {actions ?? (
        <>
          <IconButton
            icon="help"
            label={text.guide.open}
            color={colors.primary}
            onPress={onOpenGuide}
            style={styles.guideButton}
          />
          <ZoomControls camera={camera} onFrame={onFrame} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  guideButton: { marginLeft: 'auto' },
});
