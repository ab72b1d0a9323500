import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceGroup } from '../../../components/admin/ChoiceGroup';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import {
  isRuleSupported,
  RULE_TYPES_BY_MODULE,
} from '../../../config/challengeRules';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import {
  convertToDraft,
  createDraft,
  describeRule,
  getChoiceTitles,
  isChoiceParameter,
  listParameters,
  MANUAL_TYPE,
  parseDraft,
} from '../goalDraft';

const text = strings.admin.goal;

/** Builds one criterion for `module`, starting from `criterion` if there is one. */
export function GoalForm({ module, criterion, onDone }) {
  const [draft, setDraft] = useState(() =>
    criterion && isRuleSupported(criterion.rule, module)
      ? convertToDraft(criterion, module)
      : createDraft('size'),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseDraft(draft, module);
  const errors = isSubmitted ? result.errors : {};
  const names = listParameters(draft.type);
  const numberNames = names.filter(name => !isChoiceParameter(name));
  const types = [...RULE_TYPES_BY_MODULE[module], MANUAL_TYPE];

  function selectType(type) {
    if (type !== draft.type) {
      setDraft(createDraft(type));
      setIsSubmitted(false);
    }
  }

  function changeField(name, value) {
    // Part and colour ids belong to one kind.
    const base =
      name === 'kind' && value !== draft.kind ? createDraft(draft.type) : draft;
    setDraft({ ...base, [name]: value });
  }

  return (
    <>
      <ChoiceGroup
        label={text.type}
        titles={Object.fromEntries(types.map(type => [type, text.types[type]]))}
        value={draft.type}
        onChange={selectType}
      />
      {names.filter(isChoiceParameter).map(name => (
        <ChoiceGroup
          key={name}
          label={text.parameters[name]}
          titles={getChoiceTitles(name, draft)}
          value={draft[name]}
          error={errors[name]}
          onChange={value => changeField(name, value)}
        />
      ))}
      {numberNames.length > 0 && (
        <View style={styles.numbers}>
          {numberNames.map(name => (
            <TextField
              key={name}
              label={text.parameters[name]}
              suffix={draft.type === 'size' ? text.units[module] : null}
              inputMode="numeric"
              value={draft[name]}
              error={errors[name]}
              onChangeText={value => changeField(name, value)}
              style={styles.number}
            />
          ))}
        </View>
      )}
      <TextField
        label={text.text}
        value={result.shownText}
        error={errors.text}
        hint={
          draft.text !== null && result.criterion?.rule
            ? text.checks(describeRule(result.criterion.rule, module))
            : null
        }
        onChangeText={value => changeField('text', value)}
      />
      <Button
        icon="check"
        label={text.done}
        onPress={() =>
          result.criterion ? onDone(result.criterion) : setIsSubmitted(true)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', gap: spacing.md },
  number: { flex: 1 },
});
