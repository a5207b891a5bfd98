import { View } from 'react-native';

import { RADIUS, themedStyles } from '@/lib/theme';

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}) {
  const styles = useStyles();
  const percent = total > 0 ? Math.floor((100 * done) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  done: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
