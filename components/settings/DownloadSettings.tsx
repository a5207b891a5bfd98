import { IconButton, Line, ListRow, Rows, SwitchRow, Text } from '@/components/ui';
import { LIMITS } from '@/contract/limits';
import { useSetting } from '@/lib/settings/useSetting';
import { SPACE } from '@/lib/theme';

import { useChangeSettings } from './useChangeSettings';

export function DownloadSettings() {
  const change = useChangeSettings();
  const count = useSetting('recentLogCount');
  const { min, max } = LIMITS.recentLogs;
  const stepper = (
    <Line gap="xs">
      <IconButton
        label="Fewer recent logs"
        icon="remove"
        disabled={count <= min}
        onPress={() => change({ recentLogCount: count - 1 })}
      />
      <Text variant="figure" center aria-live="polite" style={{ minWidth: SPACE.xl }}>
        {count}
      </Text>
      <IconButton
        label="More recent logs"
        icon="add"
        disabled={count >= max}
        onPress={() => change({ recentLogCount: count + 1 })}
      />
    </Line>
  );
  return (
    <Rows>
      <SwitchRow
        label="Download images on demand"
        detail="Saves data. An image then loads when you tap it, which needs a connection."
        value={useSetting('imagesOnDemand')}
        onChange={(imagesOnDemand) => change({ imagesOnDemand })}
      />
      <ListRow label="Recent logs" detail="Stored with each cache" end={stepper} />
    </Rows>
  );
}
