import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { HEIGHT, RADIUS, themedStyles, usePalette } from '@/lib/theme';

import { typeLook } from './cacheLook';

export function TypeBadge({ type, isFound }: { type: string; isFound: boolean }) {
  const styles = useStyles();
  const { icon, tint } = typeLook(type);
  return (
    <View style={[styles.badge, { backgroundColor: `${usePalette().tints[tint]}22` }]}>
      <Icon name={icon} size={23} tint={tint} />
      {isFound && (
        <View style={styles.found}>
          <Icon name="checkmark-sharp" size={12} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    width: HEIGHT.target,
    height: HEIGHT.target,
    borderRadius: RADIUS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  found: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
