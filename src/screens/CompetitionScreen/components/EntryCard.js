import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { SharedThumbnail } from '../../../components/gallery/SharedThumbnail';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.competitions;

export function EntryCard({ entry, style }) {
  const navigation = useNavigation();
  const { id, title, author, placement, status } = entry;
  return (
    <PressableScale
      testID="entry-card"
      label={text.openEntry(title, author.displayName)}
      pressedScale={0.97}
      onPress={() => navigation.navigate('CompetitionEntry', { entryId: id })}
      style={[styles.card, style]}
    >
      <SharedThumbnail design={entry} style={styles.thumbnail} />
      <View style={styles.chips}>
        {placement && (
          <Chip tone="xp" icon="trophy" label={text.ordinal(placement)} />
        )}
        {status === 'hidden' && (
          <Chip tone="plain" icon="eye-off" label={text.entry.hidden} />
        )}
      </View>
      <View style={styles.details}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.author}>
          <HeroAvatar maker={author} size={20} />
          <AppText
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            style={styles.name}
          >
            {author.displayName}
          </AppText>
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  thumbnail: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  chips: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  details: { gap: spacing.xs, padding: 10 },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});
