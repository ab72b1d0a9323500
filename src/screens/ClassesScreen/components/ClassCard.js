import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { DesignTile } from '../../../components/DesignThumbnail';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching;

function JoiningChips({ schoolClass }) {
  const { isJoiningOpen, joinCode, pendingCount } = schoolClass;
  return (
    <View style={styles.chips}>
      {isJoiningOpen ? (
        <Chip tone="info" icon="key-variant" label={joinCode} />
      ) : (
        <Chip icon="lock" label={text.classes.joiningClosed} />
      )}
      {pendingCount > 0 && (
        <Chip tone="warning" label={text.classes.waiting(pendingCount)} />
      )}
    </View>
  );
}

export function ClassCard({ schoolClass, onPress }) {
  const { id, name, studentCount, isArchived } = schoolClass;
  const countText = text.studentCount(studentCount);

  return (
    <PressableScale
      label={`${name}, ${countText}`}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.card}
    >
      <DesignTile designId={id} style={styles.tile}>
        <Image
          source={images.classmates}
          resizeMode="contain"
          style={[styles.picture, isArchived && styles.archivedPicture]}
        />
      </DesignTile>
      <View style={styles.details}>
        <AppText variant="subheading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {countText}
        </AppText>
        {!isArchived && <JoiningChips schoolClass={schoolClass} />}
      </View>
      <Icon name="chevron-right" color={colors.textSecondary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  tile: { width: 88, borderRadius: radii.control },
  picture: { width: '100%', height: '100%' },
  archivedPicture: { opacity: 0.45 },
  details: { flex: 1, marginLeft: spacing.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
