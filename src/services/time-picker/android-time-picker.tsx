import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatTimeOfDay, parseTimeOfDay } from './time-of-day';
import type { TimePickerProps } from './time-picker';

/** Uses the imperative API: the component reopens its dialog whenever a callback prop changes. */
export function AndroidTimePicker({ time, onConfirm, onCancel }: TimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatTimeOfDay(date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTimeOfDay(time),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [time]);

  return null;
}
