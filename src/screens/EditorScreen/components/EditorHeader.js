import { useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { RenameSheet } from '../../../components/RenameSheet';
import { useDesign } from '../../../hooks/useDesign';
import { colors, gradients, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { SaveStatus } from './SaveStatus';

const text = strings.editor;
/** Fades the sky over a model that is behind the title and the status bar. */
const SCRIM_COLORS = ['F0', 'F0', 'F0', 'E0', '00'].map(
  alpha => gradients.editorSky[0] + alpha,
);

export function EditorHeader({ saver, onExport, onShare, onHint }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const title = useSyncExternalStore(saver.subscribe, saver.getTitle);
  const localStatus = useSyncExternalStore(saver.subscribe, saver.getStatus);
  const isSynced = useDesign(saver.design.id)?.syncState === 'synced';
  const status =
    localStatus === 'saved' && !isSynced ? 'savedLocally' : localStatus;
  const [isRenaming, setIsRenaming] = useState(false);

  async function saveDesign() {
    if (localStatus === 'new' && saver.document.isEmpty()) {
      onHint({ icon: 'gesture-tap', message: text.nothingToSave });
    } else if (await saver.saveOnRequest()) {
      onHint({ icon: 'check-bold', message: text.saved });
    }
  }

  return (
    <View pointerEvents="box-none" style={styles.header}>
      <Gradient
        pointerEvents="none"
        direction="vertical"
        colors={SCRIM_COLORS}
        style={[styles.scrim, { top: -insets.top - spacing.sm }]}
      />
      <IconButton
        icon="arrow-left"
        label={strings.common.back}
        onPress={navigation.goBack}
      />
      <PressableScale
        label={text.rename(title, text.saveStatus[status])}
        pressedScale={0.97}
        onPress={() => setIsRenaming(true)}
        style={styles.titleButton}
      >
        <View style={styles.titleRow}>
          <AppText variant="subheading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <Icon name="pencil" size={14} color={colors.textSecondary} />
        </View>
        <SaveStatus status={status} />
      </PressableScale>
      <IconButton icon="printer-3d" label={text.export} onPress={onExport} />
      <IconButton
        icon="share-variant"
        label={strings.share.action}
        onPress={onShare}
      />
      <Button isCompact label={strings.common.save} onPress={saveDesign} />
      <RenameSheet
        isVisible={isRenaming}
        title={title}
        onRename={newTitle => saver.rename(newTitle)}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  scrim: { position: 'absolute', right: 0, bottom: -spacing.xl, left: 0 },
  titleButton: {
    flexShrink: 1,
    marginRight: 'auto',
    marginLeft: spacing.xs,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
