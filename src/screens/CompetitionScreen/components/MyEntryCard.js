import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { SharedThumbnail } from '../../../components/gallery/SharedThumbnail';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.competitions.myEntry;
const STATUS_MESSAGES = {
  open: text.canSwap,
  judging: text.judging,
  closed: text.thanks,
};

function getMessage({ status, myEntry }) {
  if (myEntry.status !== 'visible') {
    return text[myEntry.status];
  }
  if (myEntry.placement) {
    return text.won(myEntry.placement);
  }
  return myEntry.designId ? STATUS_MESSAGES[status] : text.deleted;
}

export function MyEntryCard({ competition }) {
  const navigation = useNavigation();
  const { myEntry } = competition;
  const title = myEntry.title ?? text.deletedTitle;
  const message = getMessage(competition);

  return (
    <PressableScale
      label={`${text.open(title)}. ${message}`}
      pressedScale={0.98}
      disabled={!myEntry.scenePath}
      onPress={() =>
        navigation.navigate('CompetitionEntry', { entryId: myEntry.id })
      }
      style={styles.card}
    >
      <SharedThumbnail design={myEntry} style={styles.thumbnail} />
      <View style={styles.details}>
        <AppText variant="captionBold" color={colors.accentText}>
          {text.title}
        </AppText>
        <AppText variant="subheading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
      {myEntry.placement && (
        <Image source={images.badges.competition_winner} style={styles.badge} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  thumbnail: { width: 72, borderRadius: radii.control },
  details: { flex: 1 },
  badge: { width: 60, height: 60 },
});
