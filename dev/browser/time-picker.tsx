import { useState, type ReactElement } from 'react';

import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { getTextClassName } from '@/components/ui/text';
import type { TimePickerProps } from '@/services/time-picker/time-picker';

/** The platform's picker draws nothing in a browser. */
export function BrowserTimePicker({ time, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const [selectedTime, setSelectedTime] = useState(time);
  return (
    <Sheet isOpen onClose={onCancel}>
      <input
        type="time"
        aria-label="Time"
        defaultValue={time}
        onChange={(event) => setSelectedTime(event.target.value)}
        className={getTextClassName({ variant: 'display', className: 'mb-6 self-center' })}
      />
      <PrimaryButton
        label="Set time"
        disabled={selectedTime === ''}
        onPress={() => onConfirm(selectedTime)}
      />
    </Sheet>
  );
}
