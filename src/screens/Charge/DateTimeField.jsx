import dayjs from 'dayjs';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { FieldError } from '../../components/common/FormField';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Sheet } from '../../components/common/Sheet';
import { SPACING } from '../../config/tokens';
import {
  formatRelativeDate,
  formatTime,
  resolvePickedTimestamp,
} from '../../domain/dates';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

const SHEET_TITLES = { date: 'Date', time: 'Time' };
// The iOS picker reaches year 1, but period keys and backups need 4-digit years.
const EARLIEST_DATE = new Date(1900, 0, 2);

export function DateTimeField({ initialTimestamp, timestamp }) {
  const { colors } = useTheme();
  const { dateTimePicker, locale } = useServices();
  const { openDialog, InlinePicker } = dateTimePicker;
  const { setValue } = useFormContext();
  const today = useToday();
  const [sheet, setSheet] = useState({ isVisible: false, mode: 'date' });

  function getPickerProps(mode) {
    const value = new Date(timestamp);
    // A later time today stays selectable, and validation explains the refusal.
    const endOfToday = dayjs(today).endOf('day').toDate();
    return {
      mode,
      value,
      minimumDate: value < EARLIEST_DATE ? undefined : EARLIEST_DATE,
      maximumDate: value > endOfToday ? undefined : endOfToday,
    };
  }

  function applyDate(pickedDate) {
    setValue(
      'chargedAt',
      resolvePickedTimestamp(initialTimestamp, pickedDate),
      {
        shouldDirty: true,
        shouldValidate: true,
      },
    );
  }

  const pickTask = useAsyncTask(async mode => {
    Keyboard.dismiss();
    if (InlinePicker) {
      setSheet({ isVisible: true, mode });
      return;
    }
    const pickedDate = await openDialog(getPickerProps(mode));
    if (pickedDate) {
      applyDate(pickedDate);
    }
  });

  const dateText = formatRelativeDate(timestamp, today);
  const timeText = formatTime(timestamp, locale.uses24HourClock());
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  return (
    <View>
      <Row gap={10} rowGap={8} isWrapping>
        <Chip
          icon="calendar"
          label={dateText}
          aria-label={`Date, ${dateText}`}
          onPress={() => pickTask.run('date')}
        />
        <Chip
          icon="clock-outline"
          label={timeText}
          aria-label={`Time, ${timeText}`}
          onPress={() => pickTask.run('time')}
        />
      </Row>
      <FieldError name="chargedAt" />
      {pickTask.error && (
        <Notice
          tone="error"
          message="Couldn't open the picker. Please try again."
          style={styles.notice}
        />
      )}
      {InlinePicker && (
        <Sheet
          isVisible={sheet.isVisible}
          title={SHEET_TITLES[sheet.mode]}
          onDismiss={closeSheet}
        >
          <View style={styles.picker}>
            <InlinePicker
              {...getPickerProps(sheet.mode)}
              accentColor={colors.chart}
              onChange={applyDate}
            />
          </View>
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 8 },
  // The iOS calendar is 320 points wide, so it needs the sheet's margins too.
  picker: {
    alignItems: 'center',
    marginHorizontal: -SPACING.margin,
    paddingBottom: 8,
  },
});
