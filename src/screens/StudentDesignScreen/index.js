import { AppText } from '../../components/AppText';
import { ViewerPage } from '../../components/viewport/ViewerPage';
import { colors } from '../../theme';
import { strings } from '../../translations';

const text = strings.teaching.student;

/** A teacher's 3D view of a student's draft, submission or post. */
export function StudentDesignScreen({ navigation, route }) {
  const { title, studentName } = route.params;

  return (
    <ViewerPage
      title={text.viewerTitle}
      design={route.params}
      onBack={navigation.goBack}
    >
      <AppText variant="heading">{title}</AppText>
      {Boolean(studentName) && (
        <AppText color={colors.textSecondary}>
          {text.madeBy(studentName)}
        </AppText>
      )}
    </ViewerPage>
  );
}
