import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  help,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const { colors } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} help={help} error={error} noteId={noteId}>
      <View
        style={[field.box, styles.row, focused && field.focused, Boolean(error) && field.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || help ? noteId : undefined}
          accessibilityHint={error ?? help}
          placeholderTextColor={colors.placeholder}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[field.text, styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    // The box around it draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
}));
