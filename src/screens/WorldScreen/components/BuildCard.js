import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { DesignThumbnail } from '../../../components/DesignThumbnail';
import { useDesigns } from '../../../hooks/useDesigns';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ActionCard, ActionCardSkeleton } from './ActionCard';

/** Continues the latest design, or starts one. */
export function BuildCard() {
  const { designs, isLoading, error } = useDesigns();
  const { startDesign, openDesign } = useEditorNavigation();
  const [latestDesign] = designs;

  if (isLoading) {
    return <ActionCardSkeleton />;
  }

  if (latestDesign) {
    return (
      <ActionCard
        caption={strings.world.continueDesign}
        title={latestDesign.title}
        image={<DesignThumbnail design={latestDesign} />}
        icon="arrow-right"
        onPress={() => openDesign(latestDesign)}
      />
    );
  }

  // After a failed download the user may have designs, so the card must not say "first".
  const { caption, title } = error
    ? strings.world.newDesign
    : strings.world.firstDesign;
  return (
    <ActionCard
      caption={caption}
      title={title}
      image={
        <View style={styles.illustrationTile}>
          <Image source={images.moduleBlocker} style={styles.illustration} />
        </View>
      }
      icon="plus"
      onPress={() => startDesign('blocker')}
    />
  );
}

const styles = StyleSheet.create({
  illustrationTile: {
    flex: 1,
    padding: spacing.xs,
    backgroundColor: colors.tints.yellow,
  },
  illustration: { width: '100%', height: '100%' },
});
