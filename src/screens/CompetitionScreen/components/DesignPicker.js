import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DesignThumbnail } from '../../../components/DesignThumbnail';
import { Notice } from '../../../components/Notice';
import { PressableScale } from '../../../components/PressableScale';
import { Skeleton } from '../../../components/Skeleton';
import { useDesigns } from '../../../hooks/useDesigns';
import { hasVolume } from '../../../services/designs/designRecord';
import { radii, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { PictureMessage } from './PictureMessage';

const text = strings.competitions;
const BATCH_SIZE = 18;

const isEligible = ({ status, boundsMm }) =>
  status !== 'removed' && hasVolume(boundsMm);

/** The user's designs that can be entered, newest first. */
export function DesignPicker({ onPick, onOpenWorkshop }) {
  const { designs, isLoading, error, refresh } = useDesigns();
  const [shownCount, setShownCount] = useState(BATCH_SIZE);
  const eligibleDesigns = designs.filter(isEligible);

  if (isLoading) {
    return <Skeleton style={styles.skeleton} />;
  }
  if (error) {
    return (
      <>
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={strings.common.unexpectedError}
        />
        <Button
          icon="refresh"
          label={strings.common.tryAgain}
          onPress={refresh}
        />
      </>
    );
  }
  if (eligibleDesigns.length === 0) {
    return (
      <>
        <PictureMessage
          image={images.emptyWorkshop}
          message={text.enter.noDesigns}
        />
        <Button
          icon="hammer-wrench"
          label={text.enter.openWorkshop}
          onPress={onOpenWorkshop}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.grid}>
        {eligibleDesigns.slice(0, shownCount).map(design => (
          <PressableScale
            key={design.id}
            label={text.enter.pick(design.title)}
            onPress={() => onPick(design)}
            style={styles.cell}
          >
            <DesignThumbnail design={design} style={styles.thumbnail} />
            <AppText variant="captionBold" align="center" numberOfLines={1}>
              {design.title}
            </AppText>
          </PressableScale>
        ))}
      </View>
      {eligibleDesigns.length > shownCount && (
        <Button
          variant="secondary"
          icon="chevron-down"
          label={text.loadMore}
          onPress={() => setShownCount(shownCount + BATCH_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', gap: spacing.xs, padding: spacing.xs },
  thumbnail: { borderRadius: radii.control },
  skeleton: { height: 130, borderRadius: radii.control },
});
