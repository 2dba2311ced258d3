import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

export interface SwitchRowProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, help, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // react-native-web colours the "on" thumb with a prop of its own.
  const thumb = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  return (
    <View style={styles.row}>
      {/* The words widen the target for a thumb; keyboards and screen readers get the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {help !== undefined && (
          <AppText variant="caption" color="textMuted">
            {help}
          </AppText>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.inputBorder, true: colors.button }}
        style={styles.switch}
        {...thumb}
      />
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    gap: 2,
    paddingRight: space.lg,
  },
  switch: { height: 28 },
}));
