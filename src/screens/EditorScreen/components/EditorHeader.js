import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { EditorTitle } from '../../../components/editor/EditorTitle';
import { Gradient } from '../../../components/Gradient';
import { IconButton } from '../../../components/IconButton';
import { useDesign } from '../../../hooks/useDesign';
import { gradients, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.editor;
/** Fades the sky over a model that is behind the title and the status bar. */
const SCRIM_COLORS = ['F0', 'F0', 'F0', 'E0', '00'].map(
  alpha => gradients.editorSky[0] + alpha,
);

export function EditorHeader({ saver, onExport, onShare, onHint }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSynced = useDesign(saver.design.id)?.syncState === 'synced';

  async function saveDesign() {
    if (saver.getStatus() === 'new' && saver.document.isEmpty()) {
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
      <EditorTitle saver={saver} isSynced={isSynced} />
      <IconButton icon="printer-3d" label={text.export} onPress={onExport} />
      <IconButton
        icon="share-variant"
        label={strings.share.action}
        onPress={onShare}
      />
      <Button isCompact label={strings.common.save} onPress={saveDesign} />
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
});
