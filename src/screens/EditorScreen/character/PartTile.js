import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** The button around a part's picture. `lockedUntilLevel` dims it and shows that level. */
export function PartTile({
  name,
  role,
  isSelected,
  lockedUntilLevel,
  onPress,
  children,
}) {
  const stateProps = lockedUntilLevel
    ? { label: strings.editor.lockedTool(name, lockedUntilLevel) }
    : { label: name, role, 'aria-checked': isSelected };

  return (
    <PressableScale
      {...stateProps}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {children}
      {isSelected && (
        <View style={styles.selection}>
          <View style={styles.check}>
            <Icon name="check-bold" size={12} color={colors.textInverse} />
          </View>
        </View>
      )}
      {lockedUntilLevel && (
        <View style={styles.veil}>
          <View style={styles.lock}>
            <Icon name="lock" size={11} color={colors.textInverse} />
            <AppText
              variant="captionBold"
              color={colors.textInverse}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.level}
            >
              {strings.common.level(lockedUntilLevel)}
            </AppText>
          </View>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.control,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  selectedTile: { backgroundColor: colors.tints.blue },
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.control,
  },
  check: {
    margin: -1,
    padding: 3,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.primary,
  },
  veil: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: `${colors.inset}55`,
  },
  lock: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.textSecondary,
  },
  level: { fontSize: 11 },
});
