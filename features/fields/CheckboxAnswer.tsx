import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import CheckboxBlankLine from 'react-native-remix-icon/src/icons/CheckboxBlankLine';
import CheckboxFill from 'react-native-remix-icon/src/icons/CheckboxFill';
import { AppText } from '@/components/ui/AppText';
import type { FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';

interface Props extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxAnswer({ label, help, error, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const noteId = useId();
  const note = error ?? help;
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          icon={value ? CheckboxFill : CheckboxBlankLine}
          size={28}
          color={value ? 'brand' : 'textMuted'}
        />
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      {note !== undefined && (
        <AppText
          id={noteId}
          variant="caption"
          {...(error ? { role: 'alert', tone: 'danger' } : { color: 'textMuted' })}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.chip,
  },
  label: { flex: 1 },
}));
