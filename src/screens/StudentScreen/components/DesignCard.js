import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SharedThumbnail } from '../../../components/gallery/SharedThumbnail';
import { PressableScale } from '../../../components/PressableScale';
import { RelativeTime } from '../../../components/RelativeTime';
import { useOpenStudentDesign } from '../../../components/teaching/ViewableThumbnail';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

export function DesignCard({ item: design, studentName }) {
  const openDesign = useOpenStudentDesign(studentName);
  return (
    <PressableScale
      label={strings.teaching.student.view(design.title)}
      pressedScale={0.97}
      onPress={() => openDesign(design)}
      style={styles.card}
    >
      <SharedThumbnail design={design} style={styles.thumbnail} />
      <View style={styles.details}>
        <AppText variant="subheading" numberOfLines={1}>
          {design.title}
        </AppText>
        <RelativeTime timestamp={design.updatedAt} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  thumbnail: {
    width: '100%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  details: { padding: spacing.md, paddingTop: spacing.sm },
});
