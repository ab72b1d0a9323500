import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AssignmentsTab } from '../../components/assignments/AssignmentsTab';
import { IconButton } from '../../components/IconButton';
import { InsightsTab } from '../../components/insights/InsightsTab';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ActionFooter } from '../../components/teaching/ActionFooter';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useClassActions } from '../../hooks/useClassActions';
import { useClass } from '../../hooks/useClasses';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { ClassSheets } from './components/ClassSheets';
import { JoinCodePanel } from './components/JoinCodePanel';
import { StudentsTab } from './components/StudentsTab';

const text = strings.teaching;

/** Each `Content` takes `classId` and fills the area below the tabs. */
const TABS = [
  { id: 'students', label: text.tabs.students, Content: StudentsTab },
  { id: 'assignments', label: text.tabs.assignments, Content: AssignmentsTab },
  { id: 'insights', label: strings.insights.tab, Content: InsightsTab },
];

export function ClassScreen({ navigation, route }) {
  const { classId } = route.params;
  return (
    <ClassDashboard key={classId} classId={classId} navigation={navigation} />
  );
}

function ClassDashboard({ classId, navigation }) {
  const query = useClass(classId);
  const { schoolClass } = query;
  const actions = useClassActions(classId);
  const sheets = useNamedSheets();
  const [tabId, setTabId] = useState(TABS[0].id);
  const { Content } = TABS.find(tab => tab.id === tabId);
  const showJoinCode = () => navigation.navigate('JoinCode', { classId });

  if (!schoolClass) {
    return (
      <View style={styles.screen}>
        <ScreenHeader title={text.open} onBack={navigation.goBack} />
        <QueryFallback query={query} />
      </View>
    );
  }

  function getMainAction() {
    if (schoolClass.isArchived) {
      return {
        icon: 'archive-arrow-up',
        label: text.settings.restore,
        onPress: () => actions.setArchived(false),
      };
    }
    if (schoolClass.studentCount === 0) {
      return {
        icon: 'presentation',
        label: text.joining.showCode,
        onPress: showJoinCode,
      };
    }
    return {
      icon: 'clipboard-plus',
      label: text.assign,
      onPress: () => navigation.navigate('AssignChallenge', { classId }),
    };
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={schoolClass.name}
        onBack={navigation.goBack}
        footer={
          <JoinCodePanel
            schoolClass={schoolClass}
            onOpenJoining={() => sheets.openSheet('joining')}
            onProject={showJoinCode}
          />
        }
      >
        <IconButton
          isPlain
          icon="cog"
          label={text.settings.title}
          color={colors.textInverse}
          onPress={() => sheets.openSheet('settings')}
          style={styles.settingsButton}
        />
      </ScreenHeader>
      <UnderlineTabs tabs={TABS} selectedId={tabId} onSelect={setTabId} />
      <View style={styles.content}>
        <Content classId={classId} />
      </View>
      {tabId === 'students' && <ActionFooter {...getMainAction()} />}
      <ClassSheets schoolClass={schoolClass} sheets={sheets} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  settingsButton: { marginRight: -spacing.sm },
  content: { flex: 1 },
});
