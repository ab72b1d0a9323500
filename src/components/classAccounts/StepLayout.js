import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ScreenHeader } from '../ScreenHeader';

/** One question of a class account's screens. `footer` stays above the keyboard and does not scroll. */
export function StepLayout({
  title,
  onBack,
  headerAccessory,
  headerFooter,
  prompt,
  hint,
  footer,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isTablet = useWindowDimensions().width >= sizes.tabletMinWidth;
  useAnnouncement(prompt);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader title={title} onBack={onBack} footer={headerFooter}>
        {headerAccessory}
      </ScreenHeader>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        {prompt && (
          <View>
            <AppText
              role="heading"
              variant={isTablet ? 'title' : 'heading'}
              align="center"
            >
              {prompt}
            </AppText>
            {hint && (
              <AppText color={colors.textSecondary} align="center">
                {hint}
              </AppText>
            )}
          </View>
        )}
        {children}
      </ScrollView>
      <View
        style={[
          styles.column,
          styles.footer,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
});
