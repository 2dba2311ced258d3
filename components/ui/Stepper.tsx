import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import SubtractLine from 'react-native-remix-icon/src/icons/SubtractLine';
import { themedStyles } from '@/theme/themedStyles';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export interface StepperProps extends TextFieldProps {
  min: number;
  max: number;
}

/** A whole number to step or type. It stays text, so that the form's schema judges what is typed. */
export function Stepper({ min, max, ...input }: StepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const current = Math.round(Number(input.value)) || 0;

  function step(by: number): void {
    input.onChangeText?.(String(Math.min(max, Math.max(min, current + by))));
  }

  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      style={styles.number}
      leading={
        <IconButton
          icon={SubtractLine}
          label={t('decrease')}
          variant="tinted"
          disabled={current <= min}
          onPress={() => step(-1)}
          style={styles.step}
        />
      }
      trailing={
        <IconButton
          icon={AddLine}
          label={t('increase')}
          variant="tinted"
          disabled={current >= max}
          onPress={() => step(1)}
          style={styles.step}
        />
      }
      {...input}
    />
  );
}

const useStyles = themedStyles(({ fonts, radius }) => ({
  number: { textAlign: 'center', fontFamily: fonts.semibold },
  step: { width: 56, margin: 2, borderRadius: radius.chip },
}));
