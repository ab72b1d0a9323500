import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Skeleton } from '../Skeleton';
import { COVER_ANGLE_IDS } from './useCovers';

const text = strings.share.form;

/** One picture for each cover angle. An angle whose capture failed is left out. */
export function CoverPicker({ urisByAngleId, selectedAngleId, onSelect }) {
  const angleIds = COVER_ANGLE_IDS.filter(id => urisByAngleId[id] !== null);
  if (angleIds.length === 0) {
    return (
      <AppText color={colors.textSecondary} style={styles.picker}>
        {text.coverUnavailable}
      </AppText>
    );
  }
  return (
    <View role="radiogroup" aria-label={text.cover} style={styles.picker}>
      <AppText variant="bodyBold">{text.cover}</AppText>
      <View style={styles.grid}>
        {angleIds.map(angleId => {
          const uri = urisByAngleId[angleId];
          const isSelected = angleId === selectedAngleId;
          return (
            <PressableScale
              key={angleId}
              role="radio"
              aria-checked={isSelected}
              label={text.coverAngles[angleId]}
              onPress={() => onSelect(angleId)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              {uri ? (
                <Image
                  testID="cover-picture"
                  source={{ uri }}
                  style={styles.picture}
                />
              ) : (
                <Skeleton style={styles.picture} />
              )}
              {isSelected && (
                <View style={styles.badge}>
                  <Icon
                    name="check-bold"
                    size={13}
                    color={colors.textInverse}
                  />
                </View>
              )}
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  tile: {
    width: '47.5%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary },
  picture: { width: '100%', height: '100%', borderRadius: radii.control - 3 },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
