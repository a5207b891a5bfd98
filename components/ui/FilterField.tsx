import { useState } from 'react';
import { TextInput } from 'react-native';

import { HEIGHT, RADIUS, SPACE, themedStyles, TYPE, usePalette } from '@/lib/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Line } from './layout';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function FilterField({ label, value, onChange }: Props) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Line style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search-outline" color="inkSoft" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().inkFaint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label="Clear filter" icon="close" kind="bare" onPress={() => onChange('')} />
      )}
    </Line>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT.control - 2,
    color: colors.ink,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
