import type { FieldDraft, FieldType } from '@turnlark/rules/types/location';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownLine from 'react-native-remix-icon/src/icons/ArrowDownLine';
import ArrowUpLine from 'react-native-remix-icon/src/icons/ArrowUpLine';
import CalendarLine from 'react-native-remix-icon/src/icons/CalendarLine';
import CheckboxLine from 'react-native-remix-icon/src/icons/CheckboxLine';
import Hashtag from 'react-native-remix-icon/src/icons/Hashtag';
import ListRadio from 'react-native-remix-icon/src/icons/ListRadio';
import Text from 'react-native-remix-icon/src/icons/Text';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';

const ICONS: Record<FieldType, Glyph> = {
  text: Text,
  number: Hashtag,
  date: CalendarLine,
  select: ListRadio,
  checkbox: CheckboxLine,
};

interface Props {
  field: FieldDraft;
  isFirst: boolean;
  isLast: boolean;
  open: boolean;
  onToggle: () => void;
  onMove: (by: -1 | 1) => void;
  /** Shown while it is open. */
  children: ReactNode;
}

export function FieldCard({
  field,
  isFirst,
  isLast,
  open,
  onToggle,
  onMove,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings', { keyPrefix: 'fields' });
  const label = field.label.trim() || t('untitled');
  const type = t(`types.${field.type}`);
  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.header}>
        <Touchable aria-expanded={open} onPress={onToggle} style={styles.summary}>
          <IconTile icon={ICONS[field.type]} />
          <View style={styles.words}>
            <AppText variant="heading" numberOfLines={2}>
              {label}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t(field.required ? 'isRequired' : 'isOptional', { type })}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={ArrowUpLine}
          label={t('up', { label })}
          variant="plain"
          tone="neutral"
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ArrowDownLine}
          label={t('down', { label })}
          variant="plain"
          tone="neutral"
          disabled={isLast}
          onPress={() => onMove(1)}
        />
      </View>
      {open && <View style={styles.editor}>{children}</View>}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: { gap: 0, padding: 0, borderRadius: radius.row },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
    borderRadius: radius.row,
  },
  words: { flex: 1 },
  editor: { gap: space.md, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));
