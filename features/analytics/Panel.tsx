import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';

interface Props {
  title: string;
  caption: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** A card that fills its cell of a `Grid`. */
export function Panel({ title, caption, action, children }: Props): ReactElement {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <SectionHeading>{title}</SectionHeading>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1, gap: 2 },
});
