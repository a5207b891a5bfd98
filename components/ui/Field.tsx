import { useState, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { HEIGHT, MONO_FONT, RADIUS, SPACE, themedStyles, TYPE, usePalette } from '@/lib/theme';

import { Column } from './layout';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** For a field whose section heading says the same. */
  hideLabel?: boolean;
  help?: string;
  error?: string;
  /** For codes, coordinates and passwords, which the keyboard must not correct. */
  literal?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, help, error, literal, ...input }: FieldProps) {
  const styles = useStyles();
  const colors = usePalette();
  const [isFocused, setFocused] = useState(false);
  // iOS keeps the caret above the keyboard only in a multiline input that does not scroll itself.
  // A literal field is exempt, because it may hold thousands of pasted codes.
  const growsWithContent = input.multiline && !literal;
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.inkFaint}
        cursorColor={colors.accent}
        scrollEnabled={!growsWithContent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          literal && styles.literal,
          isFocused && styles.focused,
          error !== undefined && styles.wrong,
        ]}
        {...(literal && { autoCorrect: false, autoCapitalize: 'none', spellCheck: false })}
        {...input}
      />
      {error !== undefined ? (
        <Text variant="support" color="errorInk" role="alert">
          {error}
        </Text>
      ) : help ? (
        <Text variant="meta" color="inkSoft">
          {help}
        </Text>
      ) : null}
    </Column>
  );
}

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Gives the words to show, or nothing when the text is fine. */
  problem: (text: string, values: Values) => string | undefined;
}

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, problem, ...others } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: problem } });
  return (
    <Field ref={ref} value={value} onChangeText={onChange} error={error?.message} {...others} />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: HEIGHT.control,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
    color: colors.ink,
    fontSize: TYPE.body.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  literal: { maxHeight: 220, fontFamily: MONO_FONT, fontSize: 15 },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.errorInk, outlineColor: colors.errorInk },
}));
