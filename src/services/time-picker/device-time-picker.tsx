import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { TimePickerProps } from './time-picker';

export function DeviceTimePicker({ time, onConfirm, onCancel }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      value={dayjs(`2000-01-01T${time}`).toDate()}
      onValueChange={(_event, date) => onConfirm(dayjs(date).format('HH:mm'))}
      onDismiss={onCancel}
    />
  );
}
