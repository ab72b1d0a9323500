import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { RenameSheet } from '../RenameSheet';
import { SaveStatus } from './SaveStatus';

/** The open document's title and save status, as a button that renames it. */
export function EditorTitle({ saver, isSynced, statusLabels, renameLabels }) {
  const title = useSyncExternalStore(saver.subscribe, saver.getTitle);
  const localStatus = useSyncExternalStore(saver.subscribe, saver.getStatus);
  const status =
    localStatus === 'saved' && !isSynced ? 'savedLocally' : localStatus;
  const statusLabel =
    statusLabels?.[status] ?? strings.editor.saveStatus[status];
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <PressableScale
        label={strings.editor.rename(title, statusLabel)}
        pressedScale={0.97}
        onPress={() => setIsRenaming(true)}
        style={styles.button}
      >
        <View style={styles.titleRow}>
          <AppText variant="subheading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <Icon name="pencil" size={14} color={colors.textSecondary} />
        </View>
        <SaveStatus status={status} label={statusLabel} />
      </PressableScale>
      <RenameSheet
        isVisible={isRenaming}
        title={title}
        labels={renameLabels}
        onRename={newTitle => saver.rename(newTitle)}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    marginRight: 'auto',
    marginLeft: spacing.xs,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
