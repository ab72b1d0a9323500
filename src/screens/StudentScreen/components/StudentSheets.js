import { useNavigation } from '@react-navigation/native';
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
  const { getSheetProps, closeSheet, replaceSheet } = sheets;
  const navigation = useNavigation();
  const actions = useClassActions(classId);
  const name = getStudentName(student);

  // The server sends the code only to the teacher who manages the student's sign-in.
  const isManaged = Boolean(student.loginCode);
  const openPrivacyScreen = routeName =>
    closeSheet(() =>
      navigation.navigate(routeName, {
        student: { id: student.id, classId, name },
      }),
    );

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
    isManaged && {
      label: strings.privacy.download.title(name),
      icon: 'download',
      tone: 'info',
      onPress: () => openPrivacyScreen('DataDownload'),
    },
    {
      label: text.remove,
      icon: 'account-remove',
      tone: 'danger',
      onPress: () => replaceSheet('remove'),
    },
    isManaged && {
      label: strings.privacy.deletion.title(name),
      icon: 'delete',
      tone: 'danger',
      onPress: () => openPrivacyScreen('DeleteAccount'),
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
