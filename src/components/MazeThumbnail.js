import { StyleSheet, View } from 'react-native';
import { MAZE_THEMES } from '../config/mazeThemes';
import { radii } from '../theme';
import { MazePicture } from './maze/MazePicture';

const PICTURE_SCALE = 0.86;

/** A whole maze on a square tile of its theme's colour. It is decorative. */
export function MazeThumbnail({ layout, size, style }) {
  const backgroundColor = MAZE_THEMES[layout.theme].tint;
  return (
    <View
      testID="maze-thumbnail"
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor },
        style,
      ]}
    >
      <MazePicture layout={layout} size={size * PICTURE_SCALE} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
