import { HEIGHT, RADIUS, themedStyles } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** `night` floats over a map or a picture. */
  kind?: 'outlined' | 'bare' | 'night';
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, kind = 'outlined', disabled }: Props) {
  const styles = useStyles();
  return (
    <Touch
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.bare, styles[kind], disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={kind === 'night' ? 'onNight' : 'ink'} />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  bare: {
    width: HEIGHT.target,
    height: HEIGHT.target,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  night: { backgroundColor: colors.night, width: HEIGHT.control, height: HEIGHT.control },
  disabled: { opacity: 0.35 },
}));
