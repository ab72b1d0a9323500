import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { TileGrid } from '../../../components/classAccounts/TileGrid';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, shadows } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.classAccounts;
const MIN_AGE = 5;
const MAX_AGE = 16;
const AGES = Array.from(
  { length: MAX_AGE - MIN_AGE + 1 },
  (_, index) => MIN_AGE + index,
);
const TINTS = Object.values(colors.tints);

/** Asks for the age, which a young child knows more reliably than a birth year. */
export function AgeStep({ flow, layoutProps }) {
  const selectedAge = flow.answers.age;
  return (
    <StepLayout
      {...layoutProps}
      prompt={text.join.agePrompt}
      footer={
        <Button
          icon="arrow-right"
          label={text.next}
          isDisabled={selectedAge === null}
          onPress={flow.showNextStep}
        />
      }
    >
      <TileGrid
        columnCount={3}
        role="radiogroup"
        aria-label={text.join.agePrompt}
      >
        {AGES.map(age => {
          const isSelected = age === selectedAge;
          const isOldest = age === MAX_AGE;
          const backgroundColor = isSelected
            ? colors.primary
            : TINTS[age % TINTS.length];
          return (
            <PressableScale
              key={age}
              role="radio"
              label={isOldest ? text.join.oldestAge(age) : text.join.age(age)}
              aria-checked={isSelected}
              onPress={() => flow.updateAnswers({ age })}
              style={[styles.tile, { backgroundColor }]}
            >
              <AppText
                variant="title"
                color={isSelected ? colors.textInverse : colors.text}
                style={styles.number}
              >
                {isOldest ? `${age}+` : age}
              </AppText>
            </PressableScale>
          );
        })}
      </TileGrid>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1.35,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.card,
    ...shadows.card,
  },
  number: { fontSize: 36, lineHeight: 44 },
});
