import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { SectionCard } from '../challenges/SectionCard';
import { ChartSwitch } from './ChartSwitch';
import { StackedBar } from './StackedBar';

const text = strings.insights.coverage;

export function CoverageCard({ coverage, studentCount }) {
  const [framework, setFramework] = useState('topics');
  const items = coverage.filter(item => item.framework === framework);
  const coveredCount = items.filter(item => item.studentCount > 0).length;
  return (
    <SectionCard title={text.title}>
      <ChartSwitch
        label={text.title}
        titlesById={text.frameworks}
        selectedId={framework}
        onSelect={setFramework}
      />
      {items.map(({ name, studentCount: count }) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={text.describeItem(name, count, studentCount)}
          style={styles.row}
        >
          <AppText variant="captionBold" style={styles.name}>
            {name}
          </AppText>
          <StackedBar
            segments={[{ value: count, color: gradients.primary[0] }]}
            total={studentCount}
            style={styles.bar}
          />
          <AppText
            variant="caption"
            color={colors.textSecondary}
            align="right"
            style={styles.count}
          >
            {count > 0
              ? strings.insights.fraction(count, studentCount)
              : text.notCovered}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color={colors.textSecondary}>
        {text.caption(coveredCount, items.length)}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '32%' },
  bar: { flex: 1 },
  count: { width: '20%' },
});
