import { StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RowSkeletons } from '../../components/teaching/QueryFallback';
import { useClassReports } from '../../hooks/useClasses';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { ReportCard } from './components/ReportCard';

const text = strings.teaching.reports;

export function ClassReportsScreen({ navigation, route }) {
  const { classId } = route.params;
  const list = useClassReports(classId);

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <PagedList
        list={list}
        text={strings.teaching}
        keyExtractor={report => report.id}
        skeleton={<RowSkeletons rowCount={3} rowHeight={200} />}
        emptyState={
          <MessageState
            image={images.allClear}
            tint={colors.tints.green}
            title={text.emptyTitle}
            message={text.emptyMessage}
          />
        }
        renderItem={({ item }) => (
          <ReportCard classId={classId} report={item} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
