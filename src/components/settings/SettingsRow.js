import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { ToggleIndicator } from '../ToggleIndicator';

const ICON_COLORS = {
  blue: colors.primary,
  violet: colors.modules.shaper,
  yellow: colors.accentText,
  green: colors.success,
  orange: colors.danger,
};

/** A tinted icon and one or two lines. `tone` is a key of `colors.tints`. */
export function SettingsLabel({ icon, tone, title, message, children }) {
  return (
    <View style={styles.row}>
      <View style={[styles.tile, { backgroundColor: colors.tints[tone] }]}>
        <Icon name={icon} size={24} color={ICON_COLORS[tone]} />
      </View>
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        {message && (
          <AppText variant="caption" color={colors.textSecondary}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function SettingsRow({
  icon,
  tone,
  title,
  message,
  trailing = <Icon name="chevron-right" color={colors.textSecondary} />,
  ...pressableProps
}) {
  return (
    <PressableScale
      label={title}
      accessibilityHint={message}
      pressedScale={0.98}
      {...pressableProps}
    >
      <SettingsLabel icon={icon} tone={tone} title={title} message={message}>
        {trailing}
      </SettingsLabel>
    </PressableScale>
  );
}

export function SettingsSwitchRow({ isChecked, ...rowProps }) {
  return (
    <SettingsRow
      role="switch"
      aria-checked={isChecked}
      trailing={
        <ToggleIndicator isChecked={isChecked} isDisabled={rowProps.disabled} />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  tile: { padding: spacing.sm, borderRadius: radii.control },
  text: { flex: 1 },
});
