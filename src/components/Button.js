import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { colors, gradients, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

const VARIANTS = {
  primary: {
    fill: gradients.primary,
    edge: colors.primaryEdge,
    content: colors.textInverse,
  },
  secondary: {
    fill: [colors.card, colors.card],
    edge: colors.secondaryEdge,
    content: colors.primary,
    isOutlined: true,
  },
  xp: {
    fill: [colors.xp, colors.xp],
    edge: colors.xpEdge,
    content: colors.text,
  },
  danger: {
    fill: [colors.danger, colors.danger],
    edge: colors.dangerEdge,
    content: colors.textInverse,
  },
};

/** A pill button whose face moves onto its lower edge while it is pressed. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const { fill, edge, content, isOutlined } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edge }]} />
          <View
            style={[
              styles.face,
              isCompact && styles.compactFace,
              isOutlined && styles.outlinedFace,
              pressed && styles.pressedFace,
            ]}
          >
            <Gradient colors={fill} style={StyleSheet.absoluteFill} />
            {isLoading && <ActivityIndicator color={content} />}
            {icon && !isLoading && <Icon name={icon} color={content} />}
            <AppText
              variant="subheading"
              color={content}
              align="center"
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: sizes.buttonEdge },
  disabled: { opacity: 0.45 },
  edge: {
    position: 'absolute',
    top: sizes.buttonEdge,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.pill,
  },
  face: {
    minHeight: sizes.buttonHeight - sizes.buttonEdge,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  compactFace: {
    minHeight: sizes.touchTarget - sizes.buttonEdge,
    paddingHorizontal: spacing.lg,
  },
  outlinedFace: { borderWidth: 2, borderColor: colors.secondaryEdge },
  pressedFace: { transform: [{ translateY: sizes.buttonEdge }] },
  label: { flexShrink: 1 },
});
