import type { ReactElement } from 'react';
import CheckboxBlankCircleLine from 'react-native-remix-icon/src/icons/CheckboxBlankCircleLine';
import RadioButtonLine from 'react-native-remix-icon/src/icons/RadioButtonLine';
import type { Glyph } from './Icon';
import { MenuCard } from './MenuCard';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  icon: Glyph;
  label: string;
  detail: string;
  chosen: boolean;
  onPress: () => void;
}

/** A radio button with room for a line of explanation. */
export function ChoiceCard({ chosen, ...card }: Props): ReactElement {
  const styles = useStyles();
  return (
    <MenuCard
      outlined
      role="radio"
      aria-checked={chosen}
      tone={chosen ? 'brand' : 'neutral'}
      trailingIcon={chosen ? RadioButtonLine : CheckboxBlankCircleLine}
      style={chosen && styles.chosen}
      {...card}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chosen: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
}));
