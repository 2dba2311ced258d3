import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  help?: string;
  /** Takes the place of the help. */
  error?: string;
}

interface Props extends FieldProps {
  /** For the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The label above a control, and its error or help below. */
export function Field({ label, help, error, noteId, children }: Props): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText id={noteId} role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      ) : null}
      {help && !error ? (
        <AppText id={noteId} variant="caption" color="textMuted">
          {help}
        </AppText>
      ) : null}
    </View>
  );
}

/** Shared by every control that looks like an input. */
export const useFieldStyles = themedStyles(({ colors, fonts, radius, size, tones }) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.danger.ink, outlineColor: tones.danger.ink },
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
}));
