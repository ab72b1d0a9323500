import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { ContactRow } from '../../components/settings/ContactRow';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';

const text = strings.settings.privacy;
const SECTIONS = [
  { id: 'account', image: images.signInCard, tint: colors.tints.blue },
  { id: 'work', image: images.moduleBlocker, tint: colors.tints.green },
  { id: 'audience', image: images.classmates, tint: colors.tints.violet },
  { id: 'teacher', image: images.school, tint: colors.tints.orange },
  { id: 'choices', image: images.star, tint: colors.tints.yellow },
];

function Section({ id, image, tint }) {
  const { title, points } = text.sections[id];
  return (
    <SettingsGroup>
      <View style={styles.section}>
        <View style={styles.header}>
          <View style={[styles.tile, { backgroundColor: tint }]}>
            <Image source={image} resizeMode="contain" style={styles.picture} />
          </View>
          <AppText role="heading" variant="heading" style={styles.text}>
            {title}
          </AppText>
        </View>
        {points.map(point => (
          <View key={point} style={styles.point}>
            <View style={styles.bullet} />
            <AppText style={styles.text}>{point}</AppText>
          </View>
        ))}
      </View>
    </SettingsGroup>
  );
}

export function PrivacyNoticeScreen() {
  return (
    <SettingsPage title={text.title}>
      <View style={styles.banner}>
        <Image
          source={images.communityRules}
          resizeMode="contain"
          style={styles.bannerPicture}
        />
        <AppText variant="heading" align="center">
          {text.headline}
        </AppText>
        <AppText align="center">{text.summary}</AppText>
      </View>
      {SECTIONS.map(section => (
        <Section key={section.id} {...section} />
      ))}
      <SettingsGroup>
        <ContactRow />
      </SettingsGroup>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tints.blue,
  },
  bannerPicture: { width: '100%', height: 140 },
  section: { gap: spacing.sm, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { padding: spacing.xs, borderRadius: radii.control },
  picture: { width: 60, height: 60 },
  point: { flexDirection: 'row', gap: spacing.sm },
  bullet: {
    width: 8,
    height: 8,
    marginTop: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
});
