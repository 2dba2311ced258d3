import type { ReactElement } from 'react';
import { View } from 'react-native';
import CheckboxBlankCircleLine from 'react-native-remix-icon/src/icons/CheckboxBlankCircleLine';
import CheckboxCircleFill from 'react-native-remix-icon/src/icons/CheckboxCircleFill';
import type { Option } from '@/components/ui/ChipRow';
import type { Glyph } from '@/components/ui/Icon';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { themedStyles } from '@/theme/themedStyles';

interface Props<Value extends string> {
  label: string;
  options: (Option<Value> & { icon: Glyph; detail: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceCards<Value extends string>({
  label,
  options,
  value: chosen,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <SectionHeading>{label}</SectionHeading>
      <View role="radiogroup" aria-label={label} style={styles.stack}>
        {options.map(({ value, ...option }) => (
          <MenuCard
            key={value}
            {...option}
            role="radio"
            aria-checked={value === chosen}
            tone={value === chosen ? 'brand' : 'neutral'}
            trailingIcon={value === chosen ? CheckboxCircleFill : CheckboxBlankCircleLine}
            onPress={() => onChange(value)}
            style={[styles.card, value === chosen && styles.chosen]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  stack: { gap: space.sm },
  card: { borderWidth: 2, borderColor: colors.surface },
  chosen: { borderColor: colors.brand },
}));
