import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SectionCard } from '../challenges/SectionCard';
import { HeroAvatar } from '../HeroAvatar';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { getStudentName } from '../teaching/describeStudent';
import { IconLine } from './IconLine';

const text = strings.insights.help;
const COLLAPSED_ROW_COUNT = 5;

const REASON_ICONS = {
  overdue: 'calendar-alert',
  inactive: 'sleep',
  missed_goals: 'target',
  finds_tricky: 'hand-back-right',
};

function HelpRow({ student, reasons, onPress }) {
  const name = getStudentName(student);
  const describeReason = ({ type, count }) => text.reasons[type](count);
  return (
    <PressableScale
      label={[name, ...reasons.map(describeReason)].join(', ')}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.row}
    >
      <HeroAvatar maker={student} size={44} />
      <View style={styles.flexible}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {name}
        </AppText>
        {reasons.map(reason => (
          <IconLine
            key={reason.type}
            icon={REASON_ICONS[reason.type]}
            color={colors.warningText}
            message={describeReason(reason)}
          />
        ))}
      </View>
      <Icon name="chevron-right" size={26} color={colors.textSecondary} />
    </PressableScale>
  );
}

export function HelpCard({ entries, onOpenStudent }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownEntries = isExpanded
    ? entries
    : entries.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <SectionCard title={text.title}>
      {entries.length === 0 && (
        <View style={styles.row}>
          <Image source={images.allClear} style={styles.image} />
          <AppText color={colors.textSecondary} style={styles.flexible}>
            {text.nobody}
          </AppText>
        </View>
      )}
      {shownEntries.map(entry => (
        <HelpRow
          key={entry.student.id}
          {...entry}
          onPress={() => onOpenStudent(entry.student.id)}
        />
      ))}
      {shownEntries.length < entries.length && (
        <Button
          isCompact
          variant="secondary"
          label={text.showAll(entries.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  flexible: { flex: 1 },
  image: { width: 88, height: 88 },
});
