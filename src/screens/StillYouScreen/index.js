import { useEffect } from 'react';
import {
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { HeroAvatar } from '../../components/HeroAvatar';
import { RewardBurst } from '../../components/RewardBurst';
import { SignOutButton } from '../../components/SignOutButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.classAccounts.stillYou;

/** Covers the navigator until `user` confirms or signs out. It needs no network. */
export function StillYouScreen({ user, onConfirm }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(text.title);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View testID="still-you-screen" style={styles.screen}>
      <Gradient direction="diagonal" style={StyleSheet.absoluteFill} />
      <StatusBar barStyle="light-content" />
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <AppText
          role="heading"
          variant="display"
          color={colors.textInverse}
          align="center"
        >
          {text.title}
        </AppText>
        <RewardBurst>
          <HeroAvatar maker={user} size={168} style={styles.avatar} />
        </RewardBurst>
        <AppText variant="title" color={colors.textInverse} align="center">
          {user.displayName}
        </AppText>
      </ScrollView>
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Button icon="check-bold" label={text.confirm} onPress={onConfirm} />
        <SignOutButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    backgroundColor: colors.primary,
  },
  scrollView: { width: '100%' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  avatar: { boxShadow: `0px 0px 0px 6px ${colors.card}` },
  panel: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
