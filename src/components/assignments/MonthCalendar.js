import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';
import { toIsoDate } from './dueDates';

const text = strings.assignments.dueDate;
const DAYS_IN_WEEK = 7;

/** The weeks of `month` from Monday, without those that end before `minDate`. */
function listWeeks(month, minDate) {
  const leadingDayCount = (month.day() + DAYS_IN_WEEK - 1) % DAYS_IN_WEEK;
  const weekCount = Math.ceil(
    (leadingDayCount + month.daysInMonth()) / DAYS_IN_WEEK,
  );
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    text.weekdays.map((name, dayIndex) =>
      month.add(weekIndex * DAYS_IN_WEEK + dayIndex - leadingDayCount, 'day'),
    ),
  ).filter(week => !week.at(-1).isBefore(minDate));
}

function DayButton({ day, isSelected, isDisabled, onPress }) {
  return (
    <PressableScale
      role="radio"
      label={text.day(day)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.day}
    >
      <View
        style={[
          styles.disc,
          day.isSame(dayjs(), 'day') && styles.todayDisc,
          isSelected && styles.selectedDisc,
          isDisabled && styles.disabledDisc,
        ]}
      >
        <AppText
          variant="bodyBold"
          color={isSelected ? colors.textInverse : colors.text}
        >
          {day.date()}
        </AppText>
      </View>
    </PressableScale>
  );
}

/** Picks a day from `minDate` to `maxDate`. All dates are YYYY-MM-DD. It opens on the month of `value`. */
export function MonthCalendar({ value, minDate, maxDate, onChange }) {
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          isPlain
          icon="chevron-left"
          label={text.previousMonth}
          isDisabled={!month.isAfter(minDate, 'month')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <AppText variant="subheading" align="center" style={styles.flexible}>
          {text.month(month)}
        </AppText>
        <IconButton
          isPlain
          icon="chevron-right"
          label={text.nextMonth}
          isDisabled={!month.isBefore(maxDate, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {text.weekdays.map(name => (
          <AppText
            key={name}
            variant="captionBold"
            color={colors.textSecondary}
            align="center"
            style={styles.flexible}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={text.month(month)}>
        {listWeeks(month, minDate).map(week => (
          <View key={toIsoDate(week[0])} style={styles.row}>
            {week.map(day => {
              const date = toIsoDate(day);
              return day.isSame(month, 'month') ? (
                <DayButton
                  key={date}
                  day={day}
                  isSelected={date === value}
                  isDisabled={date < minDate || date > maxDate}
                  onPress={() => onChange(date)}
                />
              ) : (
                <View key={date} style={styles.day} />
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more than a sheet's inner width on a small phone.
  calendar: { marginHorizontal: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  todayDisc: { backgroundColor: colors.tints.yellow },
  selectedDisc: { backgroundColor: colors.primary },
  disabledDisc: { opacity: 0.3 },
});
