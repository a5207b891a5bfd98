import { useCallback, useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Column, Icon, ListRow, Rows, Text } from '@/components/ui';
import type { LogForm } from '@/lib/logs/logForm';
import { useRuntime } from '@/lib/runtimeContext';
import { dayOf, formatDay, noonOf } from '@/lib/text/days';

export function DayField({ control }: { control: Control<LogForm> }) {
  const { DatePicker } = useRuntime().services;
  const { value, onChange } = useController({ control, name: 'date' }).field;
  const [openedAt, setOpenedAt] = useState<Date>();
  const [wasFuture, setWasFuture] = useState(false);

  // Android opens its dialog afresh whenever this function changes.
  const pick = useCallback(
    (date?: Date) => {
      setOpenedAt(undefined);
      const isFuture = date !== undefined && dayOf(date) > dayOf(new Date());
      setWasFuture(isFuture);
      if (date && !isFuture) onChange(dayOf(date));
    },
    [onChange],
  );

  return (
    <Column gap="xs">
      <Text variant="label">Date</Text>
      <Rows>
        <ListRow
          label={formatDay(value)}
          icon="calendar-outline"
          end={<Icon name={openedAt ? 'chevron-up' : 'chevron-down'} color="inkSoft" />}
          onPress={() => setOpenedAt(openedAt ? undefined : new Date())}
        />
      </Rows>
      {openedAt && (
        <DatePicker label="Date" value={noonOf(value)} latest={endOfDay(openedAt)} onDone={pick} />
      )}
      {wasFuture && (
        <Text variant="support" color="errorInk" role="alert">
          A log cannot be dated in the future.
        </Text>
      )}
    </Column>
  );
}

const endOfDay = (moment: Date) => new Date(`${dayOf(moment)}T23:59:59`);
