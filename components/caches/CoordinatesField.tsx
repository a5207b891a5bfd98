import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { FormField } from '@/components/ui';
import { formatCoordinates, parseCoordinates } from '@/lib/geo';
import { useSetting } from '@/lib/settings/useSetting';

export const EXAMPLE_POINT = { lat: 52.23195, lon: 21.006717 };

function problemOf(text: string): string | undefined {
  const parsed = parseCoordinates(text);
  return parsed.ok ? undefined : parsed.reason;
}

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** Shows how the text was read, so that a slip is seen before it is walked to. */
export function CoordinatesField<Values extends FieldValues>(props: Props<Values>) {
  const format = useSetting('coordFormat');
  const parsed = parseCoordinates(useWatch(props));
  return (
    <FormField
      {...props}
      literal
      label="Coordinates"
      placeholder={formatCoordinates(EXAMPLE_POINT, format)}
      help={
        parsed.ok
          ? `Read as ${formatCoordinates(parsed.point, format)}`
          : 'Decimal degrees, degrees and minutes, or with seconds.'
      }
      problem={problemOf}
    />
  );
}
