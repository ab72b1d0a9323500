import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useLikeToggle } from '../../hooks/useLikeToggle';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { DesignTile, FallbackPicture } from '../DesignThumbnail';
import { useFontScale } from '../TextScale';
import { HeroAvatar } from '../HeroAvatar';
import { PressableScale } from '../PressableScale';
import { RemoteImage } from '../RemoteImage';
import { Skeleton } from '../Skeleton';
import { AnimatedHeart } from './AnimatedHeart';

const text = strings.gallery;
const AVATAR_SIZE = 20;
const HEART_SIZE = 18;
const DIGIT_WIDTH = 8;
const CONTENT_PADDING = 10;
const THUMBNAIL_ASPECT_RATIO = 1.04;

function LikeCount({ card, isDisabled = false }) {
  const color = isDisabled ? colors.textSecondary : colors.like;
  return (
    <View style={styles.likeCount}>
      <AnimatedHeart
        key={card.id}
        isLiked={card.isLiked}
        size={HEART_SIZE}
        color={color}
      />
      <AppText
        variant="captionBold"
        color={card.isLiked ? color : colors.textSecondary}
      >
        {text.shortCount(card.likeCount)}
      </AppText>
    </View>
  );
}

function CardContent({ card }) {
  const fontScale = useFontScale();
  // The heart lies over the footer, because a button cannot contain another.
  const likeWidth =
    HEART_SIZE +
    text.shortCount(card.likeCount).length * DIGIT_WIDTH * fontScale;

  return (
    <>
      <DesignTile designId={card.id} style={styles.thumbnail}>
        {card.thumbnailUri ? (
          <Image
            source={{ uri: card.thumbnailUri }}
            resizeMode="contain"
            style={styles.picture}
          />
        ) : (
          <RemoteImage
            testID="gallery-thumbnail"
            path={card.thumbnailPath}
            fallback={<FallbackPicture />}
            style={styles.picture}
          />
        )}
      </DesignTile>
      <AppText variant="bodyBold" numberOfLines={1} style={styles.title}>
        {card.title}
      </AppText>
      <View style={styles.footer}>
        <HeroAvatar maker={card.author} size={AVATAR_SIZE} />
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          style={[styles.makerName, { marginRight: likeWidth + spacing.xs }]}
        >
          {card.author.displayName}
        </AppText>
      </View>
    </>
  );
}

/** A shared design. The card opens it, and the heart beside that button likes it. */
export const GalleryCard = memo(function GalleryCard({ card, style }) {
  const navigation = useNavigation();
  const { toggleLike, isDisabled } = useLikeToggle(card);
  const getLikeLabel = card.isLiked ? text.unlike : text.like;

  // A detail lists its remixes, and `navigate` would replace that detail's params.
  function openDesign() {
    if (navigation.isFocused()) {
      navigation.dispatch(
        StackActions.push('SharedDesign', { designId: card.id }),
      );
    }
  }

  return (
    <View testID="gallery-card" style={[styles.card, style]}>
      <PressableScale
        label={text.openDesign(card.title, card.author.displayName)}
        pressedScale={0.97}
        onPress={openDesign}
      >
        <CardContent card={card} />
      </PressableScale>
      <PressableScale
        label={getLikeLabel(card.title, card.likeCount)}
        pressedScale={0.88}
        disabled={isDisabled}
        onPress={toggleLike}
        style={styles.likeButton}
      >
        <LikeCount card={card} isDisabled={isDisabled} />
      </PressableScale>
    </View>
  );
});

/** A card that does not react to touches. `card.thumbnailUri` replaces its remote picture. */
export function GalleryCardPreview({ card, style }) {
  return (
    <View style={[styles.card, style]}>
      <CardContent card={card} />
      <View style={styles.likeButton}>
        <LikeCount card={card} />
      </View>
    </View>
  );
}

export function GalleryCardSkeleton({ style }) {
  return (
    <View style={[styles.card, style]}>
      <Skeleton style={[styles.thumbnail, styles.thumbnailSkeleton]} />
      <Skeleton style={styles.titleSkeleton} />
      <View style={styles.footer}>
        <Skeleton style={styles.avatarSkeleton} />
        <Skeleton style={styles.nameSkeleton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  thumbnail: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  picture: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: spacing.sm, marginHorizontal: CONTENT_PADDING },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: CONTENT_PADDING,
    paddingTop: spacing.xs,
  },
  makerName: { flex: 1 },
  likeButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    padding: CONTENT_PADDING,
  },
  likeCount: {
    minHeight: AVATAR_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  thumbnailSkeleton: { borderRadius: 0 },
  titleSkeleton: {
    width: '65%',
    height: 15,
    marginTop: 11,
    marginBottom: 3,
    marginLeft: CONTENT_PADDING,
  },
  avatarSkeleton: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  nameSkeleton: { width: '45%', height: 12 },
});
