import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { SharedThumbnail } from '../gallery/SharedThumbnail';
import { Gradient } from '../Gradient';
import { HeroAvatar } from '../HeroAvatar';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

const text = strings.competitions;
const AVATAR_SIZE = 34;
const STEPS = [
  { placement: 2, height: 58, fill: '#DDE3F0', edge: '#AEB6D6' },
  { placement: 1, height: 92, fill: colors.xp, edge: colors.xpEdge },
  { placement: 3, height: 44, fill: '#F7B183', edge: '#D9824A' },
];

function WinnerPicture({ entry }) {
  return entry ? (
    <SharedThumbnail design={entry} style={styles.picture} />
  ) : (
    <View style={[styles.picture, styles.privatePicture]}>
      <Image
        source={images.badges.competition_winner}
        resizeMode="contain"
        style={styles.medal}
      />
    </View>
  );
}

function Winner({ winner: { placement, author, entry } }) {
  const navigation = useNavigation();
  return (
    <PressableScale
      label={text.podiumStep(placement, author.displayName, entry?.title)}
      role={entry ? 'button' : 'img'}
      disabled={!entry}
      onPress={() =>
        navigation.navigate('CompetitionEntry', { entryId: entry.id })
      }
      style={styles.winner}
    >
      {placement === 1 && <Icon name="crown" size={28} color={colors.xp} />}
      <WinnerPicture entry={entry} />
      <View style={styles.avatar}>
        <HeroAvatar maker={author} size={AVATAR_SIZE} />
      </View>
      <AppText
        variant="captionBold"
        color={colors.textInverse}
        align="center"
        numberOfLines={2}
      >
        {author.displayName}
      </AppText>
    </PressableScale>
  );
}

/** The three steps, with each of `winners` on theirs. A winner without `entry` shows a medal. */
export function Podium({ title, winners }) {
  return (
    <View testID="podium" style={styles.shadow}>
      <View style={styles.stage}>
        <Gradient style={StyleSheet.absoluteFill} />
        <AppText role="heading" variant="heading" color={colors.textInverse}>
          {title}
        </AppText>
        <View style={styles.steps}>
          {STEPS.map(({ placement, height, fill, edge }) => {
            const winner = winners.find(item => item.placement === placement);
            return (
              <View key={placement} style={styles.column}>
                {winner && <Winner winner={winner} />}
                <View
                  aria-hidden
                  style={[
                    styles.step,
                    { height, backgroundColor: fill, borderColor: edge },
                  ]}
                >
                  <AppText variant="heading">{text.ordinal(placement)}</AppText>
                </View>
              </View>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, ...shadows.card },
  stage: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  steps: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  column: { flex: 1, gap: spacing.xs },
  winner: { alignItems: 'center' },
  picture: { width: '100%', aspectRatio: 1, borderRadius: radii.control },
  privatePicture: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tints.yellow,
  },
  medal: { width: '70%', height: '70%' },
  avatar: {
    marginTop: -AVATAR_SIZE / 2 + spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 6,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
});
