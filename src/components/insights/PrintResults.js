import { StyleSheet, View } from 'react-native';
import {
  describeSize,
  listProblems,
  sortByUrgency,
} from '../../services/classExport/printReport';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { IconLine } from './IconLine';

const text = strings.insights.printing;

function Summary({ results }) {
  const exportedCount = results.filter(({ fileName }) => fileName).length;
  const problemCount = results.filter(
    result => listProblems(result).length > 0,
  ).length;
  if (exportedCount === 0) {
    return (
      <Notice tone="error" icon="alert-circle" message={text.nothingExported} />
    );
  }
  const title = text.ready(exportedCount, results.length);
  return problemCount > 0 ? (
    <Notice
      icon="alert"
      title={title}
      message={text.warningCount(problemCount)}
    />
  ) : (
    <Notice
      tone="success"
      icon="check-circle"
      title={title}
      message={text.noWarnings}
    />
  );
}

function ResultRow({ result }) {
  const problems = listProblems(result);
  const problemStyle = result.failureCode
    ? { icon: 'close-circle', color: colors.danger }
    : { icon: 'alert', color: colors.warningText };
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="bodyBold" numberOfLines={1} style={styles.name}>
          {result.name}
        </AppText>
        {result.fileName && (
          <AppText variant="caption" color={colors.textSecondary}>
            {describeSize(result)}
          </AppText>
        )}
      </View>
      {problems.map(message => (
        <IconLine key={message} message={message} {...problemStyle} />
      ))}
      {problems.length === 0 && (
        <IconLine
          icon="check-circle"
          color={colors.success}
          message={strings.exportSheet.ready}
        />
      )}
    </View>
  );
}

export function PrintResults({ results }) {
  return (
    <>
      <Summary results={results} />
      {sortByUrgency(results).map(result => (
        <ResultRow key={result.userId} result={result} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
