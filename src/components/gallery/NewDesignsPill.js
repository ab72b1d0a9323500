import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durationsMs, spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';

/** Floats over a scrolled list that has newer designs above it. */
export function NewDesignsPill({ onPress }) {
  useAnnouncement(strings.gallery.newDesigns);
  return (
    <Animated.View
      entering={FadeInUp.duration(durationsMs.standard)}
      style={styles.pill}
    >
      <Button
        isCompact
        icon="arrow-up"
        label={strings.gallery.newDesigns}
        onPress={onPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
});
