import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { HeroFigure } from '../../../components/HeroFigure';
import { PressableScale } from '../../../components/PressableScale';
import { DEFAULT_HEROES } from '../../../components/viewport/hero/defaultHeroes';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.classAccounts;
const MIN_FIGURE_HEIGHT = 110;
// The header, the name, the heroes and the button.
const RESERVED_HEIGHT = 530;
const MAX_FIGURE_HEIGHT = 340;

export function NameStep({ flow, layoutProps }) {
  const { width, height } = useWindowDimensions();
  const { displayName, defaultHeroIndex, preview } = flow.answers;
  const optionSize = width >= sizes.tabletMinWidth ? 76 : 46;

  function showNextName() {
    const names = preview.nameOptions;
    const nextIndex = (names.indexOf(displayName) + 1) % names.length;
    flow.updateAnswers({ displayName: names[nextIndex] });
  }

  return (
    <StepLayout
      {...layoutProps}
      prompt={text.join.namePrompt}
      footer={
        <Button
          icon="arrow-right"
          label={text.next}
          onPress={flow.showNextStep}
        />
      }
    >
      <View style={styles.card}>
        <HeroFigure
          maker={{ defaultHeroIndex }}
          height={Math.min(
            MAX_FIGURE_HEIGHT,
            Math.max(MIN_FIGURE_HEIGHT, height - RESERVED_HEIGHT),
          )}
        />
        <AppText
          testID="maker-name"
          variant="title"
          color={colors.wordmark}
          align="center"
        >
          {displayName}
        </AppText>
        <Button
          isCompact
          variant="xp"
          icon="dice-5"
          label={text.join.anotherName}
          accessibilityHint={displayName}
          onPress={showNextName}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={text.join.heroes}
        style={styles.heroes}
      >
        {DEFAULT_HEROES.map((_, index) => (
          <PressableScale
            key={index}
            role="radio"
            label={text.join.hero(index + 1)}
            aria-checked={index === defaultHeroIndex}
            onPress={() => flow.updateAnswers({ defaultHeroIndex: index })}
            style={[
              styles.hero,
              index === defaultHeroIndex && styles.selectedHero,
            ]}
          >
            <HeroAvatar maker={{ defaultHeroIndex: index }} size={optionSize} />
          </PressableScale>
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  heroes: { flexDirection: 'row', justifyContent: 'space-between' },
  hero: {
    borderWidth: 4,
    borderColor: colors.background,
    borderRadius: radii.pill,
  },
  selectedHero: { borderColor: colors.primary },
});
