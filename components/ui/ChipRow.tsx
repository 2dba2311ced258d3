import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches what is shown; `radio` answers a question. */
  kind?: 'tab' | 'radio';
}

export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  kind = 'tab',
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={kind === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
      {options.map((option) => {
        const active = option.value === value;
        const state = kind === 'tab' ? { 'aria-selected': active } : { 'aria-checked': active };
        return (
          <Touchable
            key={option.value}
            role={kind}
            onPress={() => onChange(option.value)}
            style={styles.target}
            {...state}
          >
            <View style={[styles.chip, active && styles.active]}>
              <AppText variant="label" color={active ? 'onBrand' : 'text'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space, tones }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    backgroundColor: tones.neutral.tint,
  },
  active: { backgroundColor: colors.brand },
}));
