import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type Glyph } from '@/components/ui/Icon';

interface Props {
  icon: Glyph;
  /** The whole meaning, for screen readers. */
  label: string;
  text?: string;
}

export function RowFigure({ icon, label, text }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.figure}>
      <Icon icon={icon} size={14} color="textMuted" />
      {text !== undefined && (
        <AppText variant="meta" color="textMuted" numberOfLines={1}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3, pointerEvents: 'none' },
});
