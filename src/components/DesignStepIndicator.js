import { StyleSheet, View } from 'react-native';
import { DESIGN_STEPS } from '../config/designSteps';
import { colors, radii, spacing } from '../theme';
import { strings } from '../translations';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DISC_SIZE = 32;
const COMPACT_DISC_SIZE = 24;
const CONNECTOR_HEIGHT = 3;
const APPEARANCES = {
  completed: {
    fill: colors.tints.green,
    icon: colors.success,
    label: colors.textSecondary,
  },
  current: {
    fill: colors.primary,
    icon: colors.textInverse,
    label: colors.primary,
  },
  upcoming: {
    fill: colors.inset,
    icon: colors.textSecondary,
    label: colors.textSecondary,
  },
};

function getAppearance(index, currentIndex) {
  if (index === currentIndex) {
    return APPEARANCES.current;
  }
  return index < currentIndex ? APPEARANCES.completed : APPEARANCES.upcoming;
}

/**
 * The five steps of design thinking, with those before `currentStepId` ticked.
 * `isCompact` leaves out their names.
 */
export function DesignStepIndicator({
  currentStepId,
  isCompact = false,
  style,
}) {
  const { names, position } = strings.designSteps;
  const currentIndex = DESIGN_STEPS.findIndex(({ id }) => id === currentStepId);
  const discSize = isCompact ? COMPACT_DISC_SIZE : DISC_SIZE;

  return (
    <View
      accessible
      role="img"
      aria-label={position(
        currentIndex + 1,
        DESIGN_STEPS.length,
        names[currentStepId],
      )}
      style={[styles.row, style]}
    >
      <View style={[styles.track, { top: (discSize - CONNECTOR_HEIGHT) / 2 }]}>
        {DESIGN_STEPS.slice(1).map(({ id }, index) => (
          <View
            key={id}
            style={[styles.connector, index < currentIndex && styles.passed]}
          />
        ))}
      </View>
      {DESIGN_STEPS.map(({ id, icon }, index) => {
        const appearance = getAppearance(index, currentIndex);
        return (
          <View key={id} style={styles.step}>
            <View
              style={[
                styles.disc,
                { width: discSize, backgroundColor: appearance.fill },
              ]}
            >
              <Icon
                name={index < currentIndex ? 'check-bold' : icon}
                size={Math.round(discSize * 0.56)}
                color={appearance.icon}
              />
            </View>
            {!isCompact && (
              <AppText
                variant={index === currentIndex ? 'captionBold' : 'caption'}
                color={appearance.label}
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.name}
              >
                {names[id]}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Runs from the centre of the first step to the centre of the last.
  track: {
    position: 'absolute',
    left: '10%',
    right: '10%',
    flexDirection: 'row',
  },
  connector: {
    flex: 1,
    height: CONNECTOR_HEIGHT,
    backgroundColor: colors.border,
  },
  passed: { backgroundColor: colors.success },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  // Five names share 328 pt on the narrowest phone.
  name: { fontSize: 12 },
});
