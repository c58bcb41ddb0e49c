import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useUniwind } from 'uniwind';

import { useThemeColor } from '@/hooks/use-theme-color';

import { formatTimeOfDay, parseTimeOfDay } from './time-of-day';
import type { TimePickerProps } from './time-picker';
import { TimePickerSheet } from './time-picker-sheet';

export function IosTimePicker(props: TimePickerProps): ReactElement {
  const { theme } = useUniwind();
  const textColor = useThemeColor('foreground');
  return (
    <TimePickerSheet
      {...props}
      renderInput={(time, onChange) => (
        <DateTimePicker
          aria-label="Time"
          mode="time"
          display="spinner"
          themeVariant={theme}
          textColor={textColor}
          value={parseTimeOfDay(time)}
          onValueChange={(_event, date) => onChange(formatTimeOfDay(date))}
        />
      )}
    />
  );
}
