import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCalendarQuery } from '../../api/admin';
import { TemplateOptionsSheet } from '../../components/admin/TemplateOptionsSheet';
import { TemplateSummaryRow } from '../../components/admin/TemplateSummaryRow';
import { useAdminQuery } from '../../components/admin/useAdminQuery';
import { AppText } from '../../components/AppText';
import { CardGrid } from '../../components/assignments/CardGrid';
import { MonthCalendar } from '../../components/assignments/MonthCalendar';
import { QueryFallback } from '../../components/teaching/QueryFallback';
import { ScrollPage } from '../../components/assignments/ScrollPage';
import { TitledPage } from '../../components/assignments/TitledPage';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { getLocalDate } from '../../config/localDate';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useNamedSheets } from '../../hooks/useNamedSheets';
import { colors, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { EmptyDayRow } from './EmptyDayRow';

const text = strings.admin.calendar;
const PAGE_DAY_COUNT = 7;
/** The last page then ends within the 366 days that the server can schedule. */
const MAX_START_OFFSET_DAYS = 357;

const addDays = (date, dayCount) =>
  getLocalDate(dayjs(date).add(dayCount, 'day'));

function WeekSelector({ startDate, maxDate, onChange }) {
  const nextDate = addDays(startDate, PAGE_DAY_COUNT);
  return (
    <View style={styles.weekSelector}>
      <IconButton
        icon="chevron-left"
        label={text.previousWeek}
        onPress={() => onChange(addDays(startDate, -PAGE_DAY_COUNT))}
      />
      <AppText variant="subheading" align="center" style={styles.week}>
        {text.week(startDate, addDays(nextDate, -1))}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={text.nextWeek}
        isDisabled={nextDate > maxDate}
        onPress={() => onChange(nextDate)}
      />
    </View>
  );
}

export function ChallengeCalendarScreen({ navigation }) {
  const today = useLocalDate();
  const maxDate = addDays(today, MAX_START_OFFSET_DAYS);
  const [startDate, setStartDate] = useState(today);
  const calendar = useAdminQuery(getCalendarQuery, startDate);
  const sheets = useNamedSheets();
  const selectedDay = sheets.subject;
  const openLibrary = day => navigation.navigate('ChallengeLibrary', { day });

  function renderDay(day) {
    const caption = text.day(day.date, day.date === today);
    return day.template ? (
      <TemplateSummaryRow
        key={day.date}
        template={{ ...day.template, date: day.date }}
        caption={caption}
        note={day.startedCount > 0 && text.startedCount(day.startedCount)}
        onPress={() => sheets.openSheet('options', day)}
      />
    ) : (
      <EmptyDayRow
        key={day.date}
        caption={caption}
        isPast={day.isPast}
        onPress={() => openLibrary(day)}
      />
    );
  }

  return (
    <TitledPage
      title={text.title}
      actions={
        <IconButton
          isPlain
          icon="calendar-month"
          label={text.goToDate}
          color={colors.textInverse}
          onPress={() => sheets.openSheet('date')}
        />
      }
    >
      <WeekSelector
        startDate={startDate}
        maxDate={maxDate}
        onChange={setStartDate}
      />
      {calendar.data ? (
        <ScrollPage
          onRefresh={calendar.refresh}
          footer={
            <Button
              icon="bookshelf"
              label={text.library}
              onPress={() => openLibrary(null)}
            />
          }
        >
          <CardGrid>{calendar.data.map(renderDay)}</CardGrid>
        </ScrollPage>
      ) : (
        <QueryFallback
          query={calendar}
          errorText={strings.admin.library.error}
        />
      )}
      <Sheet {...sheets.getSheetProps('date')} title={text.goToDate}>
        <MonthCalendar
          value={startDate < today ? today : startDate}
          minDate={today}
          maxDate={maxDate}
          onChange={date => {
            setStartDate(date);
            sheets.closeSheet();
          }}
        />
      </Sheet>
      {selectedDay && (
        <TemplateOptionsSheet
          sheets={sheets}
          template={selectedDay.template}
          date={selectedDay.date}
          mainOption={
            !selectedDay.isPast && {
              label: text.replace,
              icon: 'swap-horizontal',
              onPress: () => openLibrary(selectedDay),
            }
          }
        />
      )}
    </TitledPage>
  );
}

const styles = StyleSheet.create({
  weekSelector: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  week: { flex: 1 },
});
