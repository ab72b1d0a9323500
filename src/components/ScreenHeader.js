import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../theme';
import { strings } from '../translations';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';

/** The gradient band at the top of a screen. `children` follow the title, and `footer` is below it. */
export function ScreenHeader({ title, onBack, footer, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Gradient style={StyleSheet.absoluteFill} />
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.row}>
        {onBack && (
          <IconButton
            isPlain
            icon="arrow-left"
            label={strings.common.back}
            color={colors.textInverse}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <View style={styles.title}>
          <AppText
            role="heading"
            variant="title"
            color={colors.textInverse}
            numberOfLines={1}
          >
            {title}
          </AppText>
        </View>
        {children}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
