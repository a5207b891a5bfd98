import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { Button, Notice } from '@/components/ui';
import type { Point } from '@/contract/listing';
import { locate } from '@/lib/navigation/locate';
import { useRuntime } from '@/lib/runtimeContext';
import { formatDistance } from '@/lib/text/format';

const ROUGH_METERS = 30;

export function UseMyPosition({ onFound }: { onFound: (point: Point) => void }) {
  const { position } = useRuntime();
  const search = useRef<AbortController>(undefined);
  useEffect(() => () => search.current?.abort(), []);
  const { mutate, isPending, error, data } = useMutation({
    mutationFn: () => {
      search.current = new AbortController();
      return locate(position, search.current.signal);
    },
    onSuccess: (fix) => onFound(fix),
  });
  const doubt = data?.accuracy ?? 0;
  return (
    <>
      <Button label="Use my position" icon="locate-outline" busy={isPending} onPress={mutate} />
      {error && <Notice tone="warning" title="No position" body={error.message} />}
      {doubt > ROUGH_METERS && (
        <Notice
          tone="warning"
          title={`Good only to about ${formatDistance(doubt)}`}
          body="Try again in a moment, under open sky."
        />
      )}
    </>
  );
}
