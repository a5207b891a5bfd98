import { useState } from 'react';

import { AutosavedField, Card, ListRow, Rows, Section, Text } from '@/components/ui';
import { usePrivateNote } from '@/lib/caches/hooks';
import { savePrivateNote } from '@/lib/caches/marks';
import { useRuntime } from '@/lib/runtimeContext';

import { HintText } from '../HintText';
import type { CacheProps } from '../withCache';

export function Hint({ hint }: { hint: string }) {
  const [isShown, setShown] = useState(false);
  return (
    <Section title="Hint">
      {isShown ? (
        <HintText hint={hint} onHide={() => setShown(false)} />
      ) : (
        <Rows>
          <ListRow
            icon="bulb-outline"
            label="Show hint"
            color="accentInk"
            onPress={() => setShown(true)}
          />
        </Rows>
      )}
    </Section>
  );
}

export function Notes({ cache }: CacheProps) {
  const { db } = useRuntime();
  const note = usePrivateNote(cache.code);
  return (
    <>
      {cache.portalNotes ? (
        <Section title="Portal notes">
          <Card>
            <Text selectable>{cache.portalNotes}</Text>
          </Card>
        </Section>
      ) : null}
      {note !== undefined && (
        <Section title="Private note">
          <AutosavedField
            label="Private note"
            hideLabel
            placeholder="Clues, answers, things to remember"
            help="Saved as you type. It is never sent anywhere."
            initial={note}
            save={(text) => savePrivateNote(db, cache.code, text)}
          />
        </Section>
      )}
    </>
  );
}
