import dayjs from 'dayjs';
import { useState } from 'react';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { SectionCard } from '../challenges/SectionCard';
import { ChartSwitch } from './ChartSwitch';
import { ColumnChart } from './ColumnChart';

const text = strings.insights.activity;

export function ActivityCard({ weeks, studentCount }) {
  const [metric, setMetric] = useState('activeStudentCount');
  const columns = weeks.map(week => {
    const date = dayjs(week.startDate);
    return {
      id: week.startDate,
      value: week[metric],
      label:
        dayjs().diff(date, 'day') < 7 ? text.thisWeek : date.format('D[\n]MMM'),
      description: text.describeWeek(date.format('D MMMM'), week),
    };
  });
  return (
    <SectionCard title={text.title}>
      <ChartSwitch
        label={text.title}
        titlesById={text.metrics}
        selectedId={metric}
        onSelect={setMetric}
      />
      <ColumnChart
        columns={columns}
        maxValue={Math.max(studentCount, ...columns.map(({ value }) => value))}
      />
      <AppText variant="caption" color={colors.textSecondary} align="center">
        {text.caption}
      </AppText>
    </SectionCard>
  );
}
