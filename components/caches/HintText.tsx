import { useState } from 'react';

import { Card, Chip, Line, Text } from '@/components/ui';
import { rot13 } from '@/lib/caches/hint';

export function HintText({ hint, onHide }: { hint: string; onHide?: () => void }) {
  const [isDecoded, setDecoded] = useState(false);
  return (
    <Card>
      <Text selectable>{isDecoded ? rot13(hint) : hint}</Text>
      <Line wrap>
        <Chip
          role="switch"
          label="ROT13"
          icon="swap-horizontal"
          checked={isDecoded}
          onPress={() => setDecoded(!isDecoded)}
        />
        {onHide && <Chip label="Hide hint" icon="eye-off-outline" onPress={onHide} />}
      </Line>
    </Card>
  );
}
