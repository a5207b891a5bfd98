import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { RowPointer } from '@/components/compass/RowPointer';
import { Icon, Line, Text, Touch } from '@/components/ui';
import type { TouchProps } from '@/components/ui/Touch';
import type { CacheSummary } from '@/lib/caches/cache';
import { READY } from '@/lib/images/readiness';
import type { Live } from '@/lib/navigation/hooks';
import { RADIUS, SPACE, themedStyles } from '@/lib/theme';

import { STATUS_LABELS } from './cacheLook';
import { TypeBadge } from './TypeBadge';

export interface CacheRowProps extends Partial<TouchProps> {
  cache: CacheSummary;
  live: Live;
  hasUnsentFind: boolean;
  /** Undefined while the files are still being checked. */
  readiness: string | undefined;
}

/** Above this font scale the name takes the full width of the row. */
const LARGE_FONT_SCALE = 1.2;

/** Every row has three single lines, so all rows are equally tall at any text size. */
export function CacheRow({ cache, live, hasUnsentFind, readiness, ...touch }: CacheRowProps) {
  const styles = useStyles();
  const found = hasUnsentFind ? 'Found, unsent' : cache.isFound && 'Found';
  const status = cache.status !== 'available' && STATUS_LABELS[cache.status];
  const readyInk = readiness === READY ? 'inkFaint' : 'warningInk';
  const isLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const nameText = (
    <Text variant="strong" numberOfLines={1} color={status ? 'inkFaint' : 'ink'}>
      {cache.name}
    </Text>
  );
  return (
    <Touch
      label={null}
      onPress={() => router.navigate(`/cache/${cache.code}`)}
      style={styles.card}
      {...touch}
    >
      {isLargeText && nameText}
      <View style={styles.columns}>
        <TypeBadge type={cache.type} isFound={Boolean(found)} />
        <View style={styles.textColumn}>
          {!isLargeText && nameText}
          <Text variant="meta" color="inkSoft" numberOfLines={1}>
            <Text variant="inherit" color="inkSoft" mono>
              {cache.code}
            </Text>
            {status && <Text variant="tag" color="errorInk">{` · ${status}`}</Text>}
            {found && <Text variant="tag" color="accentInk">{` · ${found}`}</Text>}
            {!status && !found && ` · ${cache.type}`}
          </Text>
          <Line gap="xs">
            {readiness !== undefined && (
              <Icon
                name={readiness === READY ? 'checkmark-done' : 'warning-outline'}
                size={13}
                color={readyInk}
              />
            )}
            <Text variant="meta" color={readyInk} numberOfLines={1} style={styles.textColumn}>
              {readiness ?? '\u00A0'}
            </Text>
          </Line>
        </View>
        <RowPointer live={live} target={cache} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  textColumn: { flex: 1, gap: 2 },
}));
