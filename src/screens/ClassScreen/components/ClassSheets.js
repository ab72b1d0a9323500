import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { OptionsSheet } from '../../../components/OptionsSheet';
import { Sheet } from '../../../components/Sheet';
import { AsyncButton } from '../../../components/teaching/AsyncButton';
import { ClassNameSheet } from '../../../components/teaching/ClassNameSheet';
import { JoiningNotice } from '../../../components/teaching/JoiningNotice';
import { useClassActions } from '../../../hooks/useClassActions';
import { useDeleteClass } from '../../../hooks/useDeleteClass';
import { strings } from '../../../translations';
import { useSignInCardSharing } from '../useSignInCardSharing';
import { ClassPushSwitch } from './ClassPushSwitch';

const { settings: text, joining: joiningText } = strings.teaching;
const deleteText = strings.privacy.deleteClass;

/** The class's settings, and the sheets that follow from them. */
export function ClassSheets({ schoolClass, sheets }) {
  const { id: classId, name, isArchived, isJoiningOpen } = schoolClass;
  const { getSheetProps, closeSheet, replaceSheet } = sheets;
  const navigation = useNavigation();
  const actions = useClassActions(classId);
  const deleteClass = useDeleteClass(classId);
  const shareCards = useSignInCardSharing(classId);

  const options = [
    !isArchived && {
      label: text.joining,
      icon: 'key-variant',
      tone: 'info',
      onPress: () => replaceSheet('joining'),
    },
    !isArchived &&
      schoolClass.studentCount > 0 && {
        label: text.cards,
        icon: 'printer',
        tone: 'info',
        onPress: () => closeSheet(shareCards),
      },
    {
      label: text.reports,
      icon: 'flag',
      tone: 'safety',
      onPress: () =>
        closeSheet(() => navigation.navigate('ClassReports', { classId })),
    },
    {
      label: text.rename,
      icon: 'pencil',
      tone: 'feature',
      onPress: () => replaceSheet('rename'),
    },
    {
      label: text.allClasses,
      icon: 'school',
      tone: 'feature',
      onPress: () => closeSheet(() => navigation.popTo('Classes')),
    },
    !isArchived && {
      label: text.archive,
      icon: 'archive',
      tone: 'danger',
      onPress: () => replaceSheet('archive'),
    },
    {
      label: deleteText.option,
      icon: 'delete',
      tone: 'danger',
      onPress: () => replaceSheet('delete'),
    },
  ].filter(Boolean);

  return (
    <>
      <OptionsSheet
        {...getSheetProps('settings')}
        title={text.title}
        options={options}
      >
        {!isArchived && <ClassPushSwitch schoolClass={schoolClass} />}
      </OptionsSheet>
      <Sheet {...getSheetProps('joining')} title={joiningText.title}>
        <JoiningNotice schoolClass={schoolClass} />
        <AsyncButton
          variant={isJoiningOpen ? 'secondary' : 'primary'}
          icon={isJoiningOpen ? 'lock' : 'lock-open-variant'}
          label={isJoiningOpen ? joiningText.close : joiningText.open}
          onPress={() => actions.setJoiningOpen(!isJoiningOpen)}
        />
        <Button
          variant="secondary"
          icon="autorenew"
          label={joiningText.rotate}
          onPress={() => replaceSheet('rotate')}
        />
      </Sheet>
      <ConfirmSheet
        {...getSheetProps('rotate')}
        text={joiningText.confirmRotate}
        confirmIcon="autorenew"
        onConfirm={actions.rotateJoinCode}
      />
      <ClassNameSheet
        {...getSheetProps('rename')}
        text={text.renameSheet}
        defaultValue={name}
        onSubmit={actions.renameClass}
      />
      <ConfirmSheet
        {...getSheetProps('archive')}
        text={text.confirmArchive}
        confirmIcon="archive"
        onConfirm={() => actions.setArchived(true)}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        text={deleteText.confirm(name)}
        confirmIcon="delete"
        onConfirm={deleteClass}
      />
    </>
  );
}
