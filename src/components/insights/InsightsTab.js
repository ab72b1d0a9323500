import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getInsightsQuery } from '../../api/insights';
import { images } from '../../assets';
import { useClass } from '../../hooks/useClasses';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useUserServices } from '../../hooks/useUserServices';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { ScrollPage } from '../assignments/ScrollPage';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
import {
  QueryFallback,
  STATE_RESERVED_HEIGHT,
} from '../teaching/QueryFallback';
import { ActivityCard } from './ActivityCard';
import { CompletionCard } from './CompletionCard';
import { CoverageCard } from './CoverageCard';
import { CsvButton } from './CsvButton';
import { HelpCard } from './HelpCard';

const TWO_COLUMN_MIN_WIDTH = 720;

export function InsightsTab({ classId }) {
  const navigation = useNavigation();
  const { schoolClass } = useClass(classId);
  const query = useQuery(getInsightsQuery(useUserServices(), classId));
  const status = useQueryStatus(query);
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;

  if (!query.data || !schoolClass) {
    return <QueryFallback query={status} rowCount={3} rowHeight={220} />;
  }
  const { studentCount, weeks, assignments, coverage, studentsNeedingHelp } =
    query.data;
  if (studentCount === 0) {
    return (
      <MessageState
        image={images.classmates}
        tint={colors.tints.blue}
        reservedHeight={STATE_RESERVED_HEIGHT}
        {...strings.insights.empty}
      >
        {!schoolClass.isArchived && (
          <Button
            icon="presentation"
            label={strings.teaching.joining.showCode}
            onPress={() => navigation.navigate('JoinCode', { classId })}
          />
        )}
      </MessageState>
    );
  }

  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <ScrollPage
      onRefresh={status.refresh}
      footer={<CsvButton schoolClass={schoolClass} />}
    >
      <View style={[styles.stack, hasTwoColumns && styles.columns]}>
        <View style={columnStyle}>
          <ActivityCard weeks={weeks} studentCount={studentCount} />
          <HelpCard
            entries={studentsNeedingHelp}
            onOpenStudent={userId =>
              navigation.navigate('Student', { classId, userId })
            }
          />
        </View>
        <View style={columnStyle}>
          <CompletionCard
            assignments={assignments}
            studentCount={studentCount}
            onOpenAssignment={assignmentId =>
              navigation.navigate('Assignment', { classId, assignmentId })
            }
          />
          <CoverageCard coverage={coverage} studentCount={studentCount} />
        </View>
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
