import { StyleSheet, View } from 'react-native';
import { strings } from '../translations';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, radii, sizes, spacing } from '../theme';

/** @param {{ tabs: { id: string, label: string, icon?: string, count?: number }[] }} props */
export function UnderlineTabs({ tabs, selectedId, onSelect }) {
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ id, label, icon, count }) => {
          const isSelected = id === selectedId;
          return (
            <PressableScale
              key={id}
              role="tab"
              label={
                count > 0 ? strings.common.countWaiting(label, count) : label
              }
              aria-selected={isSelected}
              onPress={() => onSelect(id)}
              style={styles.tab}
            >
              {icon && (
                <Icon
                  name={icon}
                  size={18}
                  color={isSelected ? colors.accent : colors.textSecondary}
                />
              )}
              <AppText
                variant="bodyBold"
                color={isSelected ? colors.accentText : colors.textSecondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {label}
              </AppText>
              <CountBadge count={count} />
              {isSelected && <View style={styles.underline} />}
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    flexDirection: 'row',
    marginBottom: -2,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  underline: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
