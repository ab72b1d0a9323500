import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../../theme';
import { strings } from '../../translations';
import { IconButton } from '../IconButton';

export const ZOOM_STEP = 1.4;
const text = strings.editor.camera;

export function ZoomControls({ camera, onFrame }) {
  return (
    <View style={styles.group}>
      <IconButton
        isPlain
        icon="magnify-minus-outline"
        label={text.zoomOut}
        onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        isPlain
        icon="fit-to-screen"
        label={text.frame}
        onPress={onFrame}
      />
      <IconButton
        isPlain
        icon="magnify-plus-outline"
        label={text.zoomIn}
        onPress={() => camera.zoomBy(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
