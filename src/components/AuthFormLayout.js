import { useNavigation } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { HeroAvatar } from './HeroAvatar';
import { ScreenHeader } from './ScreenHeader';

/** The frame of the account forms. It scrolls clear of the keyboard. */
export function AuthFormLayout({ title, introduction, heroIndex, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader title={title} onBack={() => navigation.goBack()} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.introduction}>
          <View style={styles.cornerCircle} />
          <HeroAvatar
            maker={{ defaultHeroIndex: heroIndex }}
            size={64}
            style={styles.hero}
          />
          <AppText variant="subheading" style={styles.introductionText}>
            {introduction}
          </AppText>
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tints.yellow,
    overflow: 'hidden',
  },
  cornerCircle: {
    position: 'absolute',
    top: -50,
    right: -30,
    width: 110,
    height: 110,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.5,
  },
  hero: {
    margin: spacing.sm,
    marginLeft: spacing.xs,
    backgroundColor: colors.card,
  },
  introductionText: { flex: 1, paddingVertical: spacing.sm },
});
