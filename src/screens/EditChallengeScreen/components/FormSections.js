import { StyleSheet, View } from 'react-native';
import { ChoiceGroup } from '../../../components/admin/ChoiceGroup';
import { SectionCard } from '../../../components/challenges/SectionCard';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import {
  RULE_TYPES_BY_MODULE,
  XP_BY_DIFFICULTY,
} from '../../../config/challengeRules';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { TilePicker } from './TilePicker';

const text = strings.admin.form;
const PICTURE_SIZE = 96;
const ICON_TILE_SIZE = 52;
const DIFFICULTY_TITLES = Object.fromEntries(
  Object.entries(XP_BY_DIFFICULTY).map(([id, xp]) => [
    id,
    text.difficultyChoice(strings.challenges.difficulties[id], xp),
  ]),
);

const renderPicture = path => (
  <RemoteImage path={path} style={styles.picture} />
);
const renderIcon = name => (
  <Icon name={name} size={28} color={colors.primary} />
);

/** The props of a choice control for the form field `name`. */
function bindField(form, name) {
  return {
    value: form.watch(name),
    onChange: value =>
      form.setValue(name, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      }),
  };
}

function LongTextField({ form, ...fieldProps }) {
  return (
    <ControlledTextField
      multiline
      control={form.control}
      inputStyle={styles.longInput}
      {...fieldProps}
    />
  );
}

export function BriefSection({ form, templates, isModuleLocked }) {
  const moduleField = bindField(form, 'module');
  const modules = isModuleLocked
    ? [moduleField.value]
    : Object.keys(RULE_TYPES_BY_MODULE);
  return (
    <SectionCard title={text.sections.brief}>
      <View style={styles.row}>
        <TilePicker
          {...bindField(form, 'illustrationPath')}
          label={text.changeIllustration}
          labelsByValue={
            new Map(templates.map(item => [item.illustrationPath, item.title]))
          }
          size={PICTURE_SIZE}
          renderValue={renderPicture}
        />
        <ControlledTextField
          control={form.control}
          name="title"
          label={text.title}
          style={styles.flexible}
        />
      </View>
      <LongTextField
        form={form}
        name="brief"
        label={text.brief}
        hint={text.briefHint}
        inputStyle={[styles.longInput, styles.briefInput]}
      />
      <ChoiceGroup
        {...moduleField}
        label={text.module}
        titles={Object.fromEntries(
          modules.map(id => [id, strings.common.modules[id]]),
        )}
        hint={isModuleLocked && text.moduleLocked}
        error={form.formState.errors.module?.message}
      />
      <ChoiceGroup
        {...bindField(form, 'difficulty')}
        label={text.difficulty}
        titles={DIFFICULTY_TITLES}
      />
      <ControlledTextField
        control={form.control}
        name="curriculumTag"
        label={text.curriculumTag}
      />
    </SectionCard>
  );
}

export function PersonSection({ form, templates }) {
  const portraitField = bindField(form, 'person.portraitPath');
  const labelField = bindField(form, 'person.label');
  const labelsByPath = new Map(
    templates.map(({ person }) => [person.portraitPath, person.label]),
  );

  function selectPortrait(path) {
    // A role that the moderator typed is kept.
    if (templates.some(({ person }) => person.label === labelField.value)) {
      labelField.onChange(labelsByPath.get(path));
    }
    portraitField.onChange(path);
  }

  return (
    <SectionCard title={text.sections.person}>
      <View style={styles.row}>
        <TilePicker
          label={text.changePortrait}
          labelsByValue={labelsByPath}
          value={portraitField.value}
          size={PICTURE_SIZE}
          renderValue={renderPicture}
          onChange={selectPortrait}
        />
        <ControlledTextField
          control={form.control}
          name="person.label"
          label={text.personLabel}
          hint={text.personLabelHint}
          style={styles.flexible}
        />
      </View>
      <LongTextField form={form} name="person.quote" label={text.quote} />
      <LongTextField form={form} name="problem" label={text.problem} />
    </SectionCard>
  );
}

export function IdeasSection({ form, templates }) {
  const labelsByIcon = new Map(
    templates
      .flatMap(({ ideas }) =>
        ideas.map(({ icon }) => [icon, icon.replace(/-/g, ' ')]),
      )
      .sort(),
  );
  return (
    <SectionCard title={text.sections.ideas}>
      {form.watch('ideas').map((_, index) => (
        <View key={index} style={styles.ideaRow}>
          <ControlledTextField
            control={form.control}
            name={`ideas.${index}.label`}
            label={text.idea(index + 1)}
            style={styles.flexible}
          />
          <View style={styles.ideaIcon}>
            <TilePicker
              {...bindField(form, `ideas.${index}.icon`)}
              label={text.ideaIcon(index + 1)}
              labelsByValue={labelsByIcon}
              size={ICON_TILE_SIZE}
              renderValue={renderIcon}
            />
          </View>
        </View>
      ))}
      <LongTextField form={form} name="hint" label={text.hint} />
      <LongTextField form={form} name="testPrompt" label={text.testPrompt} />
      {form.watch('module') === 'blocker' && (
        <ControlledTextField
          control={form.control}
          name="exportScale"
          label={text.exportScale}
          suffix={text.exportScaleUnit}
          inputMode="decimal"
        />
      )}
    </SectionCard>
  );
}

export function TeachingSection({ form }) {
  return (
    <SectionCard title={text.sections.teaching}>
      <LongTextField
        form={form}
        name="learningObjective"
        label={text.learningObjective}
      />
      {form.watch('discussionQuestions').map((_, index) => (
        <LongTextField
          key={index}
          form={form}
          name={`discussionQuestions.${index}`}
          label={text.question(index + 1)}
        />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ideaRow: { flexDirection: 'row', gap: spacing.md },
  // Lines the tile up with the input, below the field's label.
  ideaIcon: { marginTop: spacing.xl },
  flexible: { flex: 1 },
  picture: { width: '92%', height: '92%' },
  briefInput: { minHeight: 140 },
  longInput: { minHeight: 76, paddingTop: spacing.md },
});
