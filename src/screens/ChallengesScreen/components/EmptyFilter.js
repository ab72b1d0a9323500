import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.challenges.list;

/** Stands in for the rows when none matches. `onClear` is null if there are no rows at all. */
export function EmptyFilter({ completion, onClear }) {
  const { title, message } = text.emptyFilter[completion];
  return (
    <View style={styles.panel}>
      <Image
        source={completion === 'todo' ? images.star : images.emptyWorkshop}
        resizeMode="contain"
        style={styles.image}
      />
      <AppText role="heading" variant="subheading" align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
      {onClear && (
        <Button
          isCompact
          variant="secondary"
          label={text.showAll}
          icon="format-list-bulleted"
          onPress={onClear}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  image: { width: 128, height: 128 },
  button: { marginTop: spacing.md },
});
