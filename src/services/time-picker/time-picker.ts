/** A dialog that is open while mounted. Times are HH:mm. */
export interface TimePickerProps {
  time: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}
