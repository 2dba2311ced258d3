import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { SectionHeading } from './SectionHeading';

interface Props {
  title: string;
  children: ReactNode;
}

/** `MenuCard`s under a heading. */
export function MenuSection({ title, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeading>{title}</SectionHeading>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.sm, marginBottom: space.sm },
}));
