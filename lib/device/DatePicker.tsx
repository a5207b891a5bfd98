import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../services';
import { usePalette } from '../theme';

/** A dialog on Android, and a calendar in place on iOS. */
export function DatePicker({ label, value, latest, onDone }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={usePalette().accentInk}
      value={value}
      maximumDate={latest}
      onValueChange={useCallback((_: unknown, date: Date) => onDone(date), [onDone])}
      onDismiss={onDone}
    />
  );
}
