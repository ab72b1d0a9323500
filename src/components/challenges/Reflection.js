import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { SectionCard } from './SectionCard';

function listStatements({ presetIds, text }) {
  return [
    ...presetIds.map(id => strings.goals.reflection.presets[id]),
    text,
  ].filter(Boolean);
}

/** One speech bubble for each preset of `reflection`, and one for its text. */
export function ReflectionBubbles({ reflection }) {
  return listStatements(reflection).map((statement, index) => (
    <View key={index} style={styles.bubble}>
      <AppText>{statement}</AppText>
    </View>
  ));
}

/** `ReflectionBubbles` on a card. Renders nothing for an empty reflection. */
export function Reflection({
  reflection,
  title = strings.challenges.result.reflectionTitle,
}) {
  return listStatements(reflection).length === 0 ? null : (
    <SectionCard title={title}>
      <ReflectionBubbles reflection={reflection} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.tints.violet,
  },
});
