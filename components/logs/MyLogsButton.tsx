import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon, Text, Touch } from '@/components/ui';
import { useOwnLogs } from '@/lib/logs/hooks';
import { isUnsent } from '@/lib/logs/ownLog';
import { HEIGHT, RADIUS, SPACE, themedStyles } from '@/lib/theme';

/** It shares the header with a title, so it grows only a little with the phone's text size. */
const MOST_GROWTH = 1.15;

export function MyLogsButton() {
  const styles = useStyles();
  const waiting = useOwnLogs()?.filter(isUnsent).length ?? 0;
  return (
    <Touch
      label={waiting > 0 ? `My logs, ${waiting} waiting` : 'My logs'}
      onPress={() => router.navigate('/logs')}
      style={styles.pill}
    >
      {waiting === 0 && <Icon name="reader-outline" />}
      <Text variant="label" maxFontSizeMultiplier={MOST_GROWTH}>
        My logs
      </Text>
      {waiting > 0 && (
        <View style={styles.count}>
          <Text variant="tag" color="onAccent" center maxFontSizeMultiplier={MOST_GROWTH}>
            {waiting}
          </Text>
        </View>
      )}
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: HEIGHT.target,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  count: {
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
