import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { SectionHeading } from './SectionHeading';

export function Card({
  title,
  children,
  style,
  ...rest
}: ViewProps & { title?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {title !== undefined && <SectionHeading>{title}</SectionHeading>}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
}));
