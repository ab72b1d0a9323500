import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { colors, gradients, radii, shadows, sizes, spacing } from '../theme';
import { strings } from '../translations';

const HOME_ROUTE_NAME = 'World';
const HOME_BUTTON_SIZE = 60;
const ICON_SIZE = 26;
const ICON_NAMES = {
  Workshop: 'hammer-wrench',
  Challenges: 'lightbulb-on',
  World: 'island',
  Gallery: 'image-multiple',
  Games: 'gamepad-variant',
};

/** The bottom bar, with the World raised in its centre. */
export function IslandTabBar({ state, navigation, insets }) {
  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({ routeName, isSelected, onPress }) {
  const label = strings.common.tabs[routeName];
  const iconName = ICON_NAMES[routeName];

  return (
    <PressableScale
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {routeName === HOME_ROUTE_NAME ? (
        <View style={styles.homeButton}>
          <Gradient
            colors={isSelected ? gradients.accent : gradients.primary}
            direction="diagonal"
            style={styles.homeDisc}
          >
            <Icon name={iconName} size={28} color={colors.textInverse} />
          </Gradient>
        </View>
      ) : (
        <Icon
          name={iconName}
          size={ICON_SIZE}
          color={isSelected ? colors.accent : colors.textSecondary}
        />
      )}
      <AppText
        variant="captionBold"
        color={isSelected ? colors.accentText : colors.textSecondary}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  tabs: { width: '100%', maxWidth: sizes.panelMaxWidth, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  // The longest name must fit a fifth of a 360 pt screen.
  label: { fontSize: 12 },
  homeButton: {
    width: HOME_BUTTON_SIZE,
    height: HOME_BUTTON_SIZE,
    marginTop: ICON_SIZE - HOME_BUTTON_SIZE + 2,
    marginBottom: -2,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  homeDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HOME_BUTTON_SIZE / 2 - spacing.xs,
  },
});
