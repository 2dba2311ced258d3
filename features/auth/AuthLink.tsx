import { Link, type LinkProps } from 'expo-router';
import type { ReactElement } from 'react';
import { themedStyles } from '@/theme/themedStyles';

export function AuthLink(props: LinkProps): ReactElement {
  return <Link {...props} style={useStyles().link} />;
}

const useStyles = themedStyles(({ colors, space, typography }) => ({
  link: {
    ...typography.heading,
    color: colors.brand,
    textAlign: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
}));
