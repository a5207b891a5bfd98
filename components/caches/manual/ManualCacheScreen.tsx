import { router } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';

import { ChipChoice, Column, FormField, SaveButton, Screen, useLeaveGuard } from '@/components/ui';
import { LIMITS } from '@/contract/limits';
import { lengthProblem } from '@/contract/rules';
import { PARKING_TYPE } from '@/lib/caches/cache';
import { MANUAL_TYPES, saveManualCache } from '@/lib/caches/manualCaches';
import { formatCoordinates, requirePoint } from '@/lib/geo';
import { useRuntime } from '@/lib/runtimeContext';
import { useSetting } from '@/lib/settings/useSetting';
import { tidyLine } from '@/lib/text/typed';

import { typeLook } from '../cacheLook';
import { CoordinatesField } from '../CoordinatesField';
import type { CacheProps } from '../withCache';
import { UseMyPosition } from './UseMyPosition';

type Values = Record<'name' | 'coordinates' | 'type' | 'description', string>;

const TYPE_OPTIONS = MANUAL_TYPES.map((type) => ({
  value: type,
  label: type,
  icon: typeLook(type).icon,
}));

const nameProblem = (name: string) =>
  tidyLine(name) ? lengthProblem(name, LIMITS.lineCharacters) : 'Enter a name.';

export function ManualCacheScreen({ cache }: Partial<CacheProps>) {
  const { db } = useRuntime();
  const format = useSetting('coordFormat');
  const initial: Values = cache
    ? {
        name: cache.name,
        coordinates: formatCoordinates(cache, format),
        type: cache.type,
        description: cache.description,
      }
    : { name: '', coordinates: '', type: PARKING_TYPE, description: '' };
  const { control, handleSubmit, setValue, formState } = useForm({ defaultValues: initial });
  const leave = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async ({ coordinates, ...values }) => {
    // The text is rounded, so reading it back untouched would move the cache.
    const isUntouched = cache && coordinates === initial.coordinates;
    const { lat, lon } = isUntouched ? cache : requirePoint(coordinates);
    const name = tidyLine(values.name);
    const code = await saveManualCache(db, { ...values, name, lat, lon }, cache?.code);
    leave(cache ? undefined : () => router.replace(`/cache/${code}`));
  });
  const footer = (
    <SaveButton label="Save cache" submit={submit} isSaved={formState.isSubmitSuccessful} />
  );

  return (
    <Screen
      title={cache ? 'Edit cache' : 'New manual cache'}
      subtitle={cache?.code}
      footer={footer}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Car, stage 2, puzzle final"
        problem={nameProblem}
      />
      <Column gap="sm">
        <CoordinatesField control={control} name="coordinates" />
        <UseMyPosition
          onFound={(point) =>
            setValue('coordinates', formatCoordinates(point, format), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Column>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChipChoice
            label="Type"
            options={TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="description"
        label="Description"
        multiline
        problem={(text) => lengthProblem(text, LIMITS.textCharacters)}
      />
    </Screen>
  );
}
