import type { ReactElement } from 'react';
import { useUniwind } from 'uniwind';

import { getTextClassName } from '@/components/ui/text';
import type { TimePickerProps } from '@/services/time-picker/time-picker';
import { TimePickerSheet } from '@/services/time-picker/time-picker-sheet';

/** The platform's picker draws nothing in a browser. */
export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  const { theme } = useUniwind();
  return (
    <TimePickerSheet
      {...props}
      renderInput={(time, onChange) => (
        <input
          type="time"
          aria-label="Time"
          value={time}
          onChange={(event) => onChange(event.target.value || time)}
          className={getTextClassName({ variant: 'display' })}
          style={{ colorScheme: theme }}
        />
      )}
    />
  );
}
