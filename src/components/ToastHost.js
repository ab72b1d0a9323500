import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

// Leaves the header's buttons uncovered.
const HEADER_CLEARANCE = sizes.touchTarget + spacing.xl;

const TYPES = {
  info: {
    icon: 'information-variant',
    fill: colors.primary,
    content: colors.textInverse,
  },
  success: {
    icon: 'check-bold',
    fill: colors.success,
    content: colors.textInverse,
  },
  error: { icon: 'alert', fill: colors.danger, content: colors.textInverse },
  xp: { icon: 'star', fill: colors.xp, content: colors.text },
};

function renderToast({ type, text1, props, isVisible }) {
  const { icon, fill, content } = TYPES[type];
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      pointerEvents="none"
      style={styles.toast}
    >
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <Icon name={props.icon ?? icon} size={20} color={content} />
      </View>
      <AppText
        variant="bodyBold"
        color={colors.textInverse}
        style={styles.message}
      >
        {text1}
      </AppText>
    </View>
  );
}

const toastConfig = Object.fromEntries(
  Object.keys(TYPES).map(type => [type, renderToast]),
);

/**
 * Draws `showToast` messages, which let touches through to the controls below.
 * A modal covers the app's host, so it mounts its own.
 */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE} />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: sizes.panelMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  message: { flexShrink: 1 },
});
