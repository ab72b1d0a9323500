import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DesignThumbnail } from '../../../components/DesignThumbnail';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { Skeleton } from '../../../components/Skeleton';
import { MODULE_ICONS } from '../../../config/moduleIcons';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { DesignStatus } from './DesignStatus';

export function DesignCard({ design, onOpen, onShowOptions }) {
  return (
    <View testID="design-card" style={styles.card}>
      <PressableScale
        label={strings.workshop.openDesign(design.title)}
        pressedScale={0.97}
        onPress={() => onOpen(design)}
        onLongPress={() => onShowOptions(design)}
      >
        <DesignThumbnail design={design} style={styles.thumbnail} />
        <View
          role="img"
          aria-label={strings.common.modules[design.module]}
          style={[
            styles.moduleBadge,
            { backgroundColor: colors.modules[design.module] },
          ]}
        >
          <Icon
            name={MODULE_ICONS[design.module]}
            size={18}
            color={colors.textInverse}
          />
        </View>
        <AppText variant="bodyBold" numberOfLines={1} style={styles.title}>
          {design.title}
        </AppText>
      </PressableScale>
      <View style={styles.footer}>
        <DesignStatus design={design} onShowOptions={onShowOptions} />
        <IconButton
          isPlain
          icon="dots-vertical"
          label={strings.workshop.optionsFor(design.title)}
          color={colors.textSecondary}
          onPress={() => onShowOptions(design)}
          style={styles.optionsButton}
        />
      </View>
    </View>
  );
}

export function DesignCardSkeleton() {
  return (
    <View style={styles.card}>
      <Skeleton style={[styles.thumbnail, styles.thumbnailSkeleton]} />
      <Skeleton style={styles.titleSkeleton} />
      <Skeleton style={styles.statusSkeleton} />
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
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  moduleBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
  },
  title: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: -spacing.xs,
  },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
  },
  optionsButton: { marginHorizontal: -spacing.sm },
  thumbnailSkeleton: { aspectRatio: 1, borderRadius: 0 },
  titleSkeleton: { width: '65%', height: 16, margin: spacing.md },
  statusSkeleton: {
    width: '35%',
    height: 22,
    marginLeft: spacing.md,
    marginBottom: spacing.md,
  },
});
