import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { Field, useFieldStyles } from '../ui/Field';
import type { PickerFieldProps } from './types';

/** Without a limit, browsers let a year run to six digits. */
const LAST_DAY = '2999-12-31';

/** The browser's own date or time input. */
export function PickerField({
  mode,
  label,
  help,
  error,
  onChange,
  onSubmit,
  ...input
}: PickerFieldProps): ReactElement {
  const field = useFieldStyles();
  const { colors, dark, space, typography } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} help={help} error={error} noteId={noteId}>
      <View style={[field.box, focused && field.focused, Boolean(error) && field.invalid]}>
        <input
          type={mode}
          max={mode === 'date' ? LAST_DAY : undefined}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || help ? noteId : undefined}
          onChange={({ target }) => onChange(target.value)}
          onKeyDown={(event) => {
            if (event.key !== 'Enter' || !onSubmit) return;
            // Or the same key would press whichever button is given the focus next.
            event.preventDefault();
            onSubmit();
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flexGrow: 1,
            width: '100%',
            boxSizing: 'border-box',
            padding: `${space.sm}px ${space.md}px`,
            border: 0,
            outline: 0,
            appearance: 'none',
            background: 'none',
            color: colors.text,
            colorScheme: dark ? 'dark' : 'light',
            fontFamily: typography.body.fontFamily,
            fontSize: typography.body.fontSize,
          }}
          {...input}
        />
      </View>
    </Field>
  );
}
