import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRequestFailure } from '../../api/describeRequestFailure';
import { useLocalDate } from '../../hooks/useLocalDate';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { FilterPill } from '../FilterPill';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { MAX_DUE_DAY_COUNT, toIsoDate } from './dueDates';
import { MonthCalendar } from './MonthCalendar';

const text = strings.assignments.dueDate;
const DEFAULT_DAY_COUNT = 7;

/**
 * Picks a due date and passes it to `mutation`, from `useClassMutation`. `onSaved` runs once the
 * sheet has hidden, so it may remove the screen. `getSubmitLabel` and `getNote` take a dayjs date.
 */
export function DueDateSheet({
  isVisible,
  title = text.title,
  currentDate,
  getSubmitLabel = text.assignFor,
  getNote,
  mutation,
  onClose,
  onSaved,
}) {
  const today = useLocalDate();
  const addDays = dayCount => toIsoDate(dayjs(today).add(dayCount, 'day'));
  const [pickedDate, setPickedDate] = useState(null);
  const isSavedRef = useRef(false);
  const dueDate =
    [pickedDate, currentDate].find(date => date && date >= today) ??
    addDays(DEFAULT_DAY_COUNT);

  function submitDate() {
    mutation.mutate(dueDate, {
      onSuccess() {
        isSavedRef.current = true;
        onClose();
      },
    });
  }

  function handleHidden() {
    setPickedDate(null);
    mutation.reset();
    if (isSavedRef.current) {
      isSavedRef.current = false;
      onSaved?.();
    }
  }

  const { error } = mutation;
  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={describeRequestFailure(error)}
        />
      )}
      <Button
        icon="calendar-check"
        label={getSubmitLabel(dayjs(dueDate))}
        isLoading={mutation.isPending || mutation.isSuccess}
        onPress={submitDate}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      footer={footer}
      onClose={onClose}
      onHidden={handleHidden}
    >
      {getNote && (
        <Notice
          tone="info"
          icon="calendar-week"
          message={getNote(dayjs(dueDate))}
        />
      )}
      <View>
        <View role="radiogroup" aria-label={text.shortcuts} style={styles.row}>
          {Object.entries(text.inDays).map(([dayCount, name]) => {
            const date = addDays(Number(dayCount));
            return (
              <FilterPill
                key={dayCount}
                role="radio"
                title={name}
                isSelected={date === dueDate}
                onPress={() => setPickedDate(date)}
              />
            );
          })}
        </View>
        <MonthCalendar
          // A shortcut into another month turns the calendar to it.
          key={dayjs(dueDate).format('YYYY-MM')}
          value={dueDate}
          minDate={today}
          maxDate={addDays(MAX_DUE_DAY_COUNT)}
          onChange={setPickedDate}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
