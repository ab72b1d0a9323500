import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { OptionsSheet } from '../../../components/OptionsSheet';
import { Sheet } from '../../../components/Sheet';
import { getStudentName } from '../../../components/teaching/describeStudent';
import { TextFieldSheet } from '../../../components/TextFieldSheet';
import { useClassActions } from '../../../hooks/useClassActions';
import { strings } from '../../../translations';
import { labelSchema } from '../../../validation/teachingSchemas';
import { SignInHelp } from './SignInHelp';

const { student: text, signInHelp: helpText } = strings.teaching;

/** The student's options, and the sheets that follow from them. */
export function StudentSheets({ classId, student, sheets }) {
  const { getSheetProps, replaceSheet } = sheets;
  const actions = useClassActions(classId);
  const name = getStudentName(student);

  const options = [
    {
      label: text.editLabel,
      icon: 'tag',
      tone: 'feature',
      onPress: () => replaceSheet('label'),
    },
    student.accountType === 'class' && {
      label: helpText.title,
      icon: 'key-variant',
      tone: 'info',
      onPress: () => replaceSheet('signInHelp'),
    },
    {
      label: text.remove,
      icon: 'account-remove',
      tone: 'danger',
      onPress: () => replaceSheet('remove'),
    },
  ].filter(Boolean);

  return (
    <>
      <OptionsSheet
        {...getSheetProps('options')}
        title={name}
        options={options}
      />
      <TextFieldSheet
        {...getSheetProps('label')}
        text={text.labelSheet}
        schema={labelSchema}
        defaultValue={student.label}
        onSubmit={label => actions.setLabel(student, label)}
      />
      <Sheet {...getSheetProps('signInHelp')} title={helpText.title}>
        <SignInHelp classId={classId} student={student} />
      </Sheet>
      <ConfirmSheet
        {...getSheetProps('remove')}
        text={text.confirmRemove(name)}
        confirmIcon="account-remove"
        onConfirm={() => actions.removeStudent(student)}
      />
    </>
  );
}
