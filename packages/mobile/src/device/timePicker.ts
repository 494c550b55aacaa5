// The platform's own control for a time of day.

export interface TimePickerProps {
  label: string;
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}
