import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { Chip } from '../Chip';
import { SharedThumbnail } from '../gallery/SharedThumbnail';
import { PressableScale } from '../PressableScale';

const text = strings.teaching.student;

export const THUMBNAIL_SIZE = 96;

/** Returns a function that opens `{ title, scenePath, thumbnailPath }` in 3D. */
export function useOpenStudentDesign(studentName) {
  const navigation = useNavigation();
  return ({ title, scenePath, thumbnailPath }) =>
    navigation.navigate('StudentDesign', {
      title,
      scenePath,
      thumbnailPath,
      studentName,
    });
}

export function ViewableThumbnail({ design, studentName }) {
  const openDesign = useOpenStudentDesign(studentName);
  return (
    <PressableScale
      label={text.view(design.title)}
      onPress={() => openDesign(design)}
    >
      <SharedThumbnail design={design} style={styles.thumbnail} />
      <Chip tone="plain" label={text.viewChip} style={styles.chip} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: radii.control },
  chip: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
  },
});
