import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getStudentName } from '../../components/teaching/describeStudent';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { STUDENT_LIST_NAMES } from '../../api/dashboard';
import { useClassStudents } from '../../hooks/useClasses';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { StudentList } from './components/StudentList';
import { StudentSheets } from './components/StudentSheets';
import { StudentSummary } from './components/StudentSummary';

const text = strings.teaching.student;
const TABS = STUDENT_LIST_NAMES.map(id => ({ id, label: text.tabs[id] }));

export function StudentScreen({ navigation, route }) {
  const { classId, userId, tab = TABS[0].id } = route.params;
  const query = useClassStudents(classId);
  const student = query.students?.find(({ id }) => id === userId);
  const sheets = useNamedSheets();
  const [listName, setListName] = useState(tab);

  // The sheets outlive the student's row, because iOS must not unmount a visible modal.
  const lastStudentRef = useRef(student);
  lastStudentRef.current = student ?? lastStudentRef.current;

  function renderContent() {
    if (!student) {
      return <QueryFallback query={query} missingText={text.missing} />;
    }
    return (
      <>
        <UnderlineTabs
          tabs={TABS}
          selectedId={listName}
          onSelect={setListName}
        />
        <StudentList
          key={listName}
          classId={classId}
          student={student}
          listName={listName}
        />
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={student ? getStudentName(student) : text.title}
        onBack={navigation.goBack}
        footer={
          student && (
            <StudentSummary
              student={student}
              onOpenSignInHelp={() => sheets.openSheet('signInHelp')}
            />
          )
        }
      >
        {student && (
          <IconButton
            isPlain
            icon="dots-vertical"
            label={text.options}
            color={colors.textInverse}
            onPress={() => sheets.openSheet('options')}
            style={styles.optionsButton}
          />
        )}
      </ScreenHeader>
      {renderContent()}
      {lastStudentRef.current && (
        <StudentSheets
          classId={classId}
          student={lastStudentRef.current}
          sheets={sheets}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  optionsButton: { marginRight: -spacing.sm },
});
