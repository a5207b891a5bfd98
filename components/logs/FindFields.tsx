import { useController, type Control } from 'react-hook-form';

import { FormField, Rows, SwitchRow } from '@/components/ui';
import { LIMITS } from '@/contract/limits';
import { EVENT_TYPE } from '@/contract/listing';
import { lengthProblem } from '@/contract/rules';
import type { LogForm } from '@/lib/logs/logForm';
import type { LogSubject } from '@/lib/logs/ownLog';

import { RatingField } from './RatingField';

/** What only a find can carry. */
export function FindFields({
  control,
  subject,
}: {
  control: Control<LogForm>;
  subject: LogSubject;
}) {
  const { value: recommends, onChange: recommend } = useController({
    control,
    name: 'recommend',
  }).field;
  return (
    <>
      {subject.requiresPassword && (
        <FormField
          control={control}
          name="password"
          label="Cache password"
          help="The portal takes this find only with the password from the cache."
          literal
          problem={(text) => lengthProblem(text, LIMITS.lineCharacters)}
        />
      )}
      <RatingField control={control} />
      {subject.cacheType !== EVENT_TYPE && (
        <Rows>
          <SwitchRow
            label="Recommend this cache"
            detail="The portal gives you one recommendation for every ten finds."
            value={recommends}
            onChange={recommend}
          />
        </Rows>
      )}
    </>
  );
}
