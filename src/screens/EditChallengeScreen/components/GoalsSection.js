import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SectionCard } from '../../../components/challenges/SectionCard';
import { FieldMessage } from '../../../components/FieldMessage';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import {
  isRuleSupported,
  MAX_CRITERION_COUNT,
} from '../../../config/challengeRules';
import { useNamedSheets } from '../../../hooks/useNamedSheets';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { describeRule } from '../goalDraft';
import { GoalForm } from './GoalForm';

const text = strings.admin.goal;

function GoalRow({
  criterion: { rule, text: goalText },
  module,
  onEdit,
  onRemove,
}) {
  return (
    <View style={styles.row}>
      <PressableScale
        label={text.editLabel(goalText)}
        pressedScale={0.97}
        onPress={onEdit}
        style={styles.summary}
      >
        <Icon name={rule ? 'ruler' : 'gesture-tap'} color={colors.primary} />
        <View style={styles.text}>
          <AppText variant="bodyBold">{goalText}</AppText>
          <FieldMessage
            error={isRuleSupported(rule, module) ? null : text.unsupported}
            hint={
              rule ? text.checks(describeRule(rule, module)) : text.selfChecked
            }
          />
        </View>
      </PressableScale>
      <IconButton
        isPlain
        icon="trash-can-outline"
        label={text.removeLabel(goalText)}
        color={colors.textSecondary}
        onPress={onRemove}
      />
    </View>
  );
}

export function GoalsSection({ control }) {
  const module = useWatch({ control, name: 'module' });
  const { field, fieldState } = useController({ control, name: 'criteria' });
  const { subject, openSheet, closeSheet, getSheetProps } = useNamedSheets();
  const criteria = field.value;

  function saveCriterion(criterion) {
    const newCriteria = [...criteria];
    newCriteria[subject.index] = criterion;
    field.onChange(newCriteria);
    closeSheet();
  }

  return (
    <SectionCard title={strings.admin.form.sections.goals}>
      {criteria.map((criterion, index) => (
        <GoalRow
          key={index}
          criterion={criterion}
          module={module}
          onEdit={() => openSheet('goal', { index, criterion })}
          onRemove={() =>
            field.onChange(criteria.filter(other => other !== criterion))
          }
        />
      ))}
      <FieldMessage
        error={
          fieldState.error?.type === 'custom' ? null : fieldState.error?.message
        }
        hint={text.countHint}
      />
      {criteria.length < MAX_CRITERION_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={text.add}
          onPress={() => openSheet('goal', { index: criteria.length })}
        />
      )}
      <Sheet
        {...getSheetProps('goal')}
        title={subject?.criterion ? text.edit : text.add}
      >
        <GoalForm
          module={module}
          criterion={subject?.criterion}
          onDone={saveCriterion}
        />
      </Sheet>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});
