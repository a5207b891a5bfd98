import type { DatePickerProps } from '@/lib/services';
import { dayOf, noonOf } from '@/lib/text/days';

export function DatePicker({ label, value, latest, onDone }: DatePickerProps) {
  return (
    <input
      className="date-picker"
      type="date"
      aria-label={label}
      min="2000-01-01"
      max={dayOf(latest)}
      defaultValue={dayOf(value)}
      onChange={({ target }) => target.value >= target.min && onDone(noonOf(target.value))}
    />
  );
}
