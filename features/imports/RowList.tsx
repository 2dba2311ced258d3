import { foldName } from '@turnlark/rules/names';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { themedStyles } from '@/theme/themedStyles';

const FIRST_ROWS = 20;
const MORE_ROWS = 100;

interface Props<Row> {
  label: string;
  rows: Row[];
  renderDetail: (row: Row) => ReactNode;
}

/** Draws only the first rows of a long file. The search reaches all of them. */
export function RowList<Row extends { row: number; name: string }>({
  label,
  rows,
  renderDetail,
}: Props<Row>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['importing', 'common']);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const [typed, setTyped] = useState('');
  const wanted = foldName(typed.trim());
  const found = rows.filter(
    ({ row, name }) => !wanted || String(row) === wanted || foldName(name).includes(wanted),
  );

  return (
    <>
      {rows.length > FIRST_ROWS && (
        <TextField
          label={t('rows.find')}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {found.length === 0 ? (
        <AppText role="status" variant="small" color="textMuted">
          {t('common:noMatches')}
        </AppText>
      ) : (
        <View role="list" aria-label={label} style={styles.list}>
          {found.slice(0, limit).map((item) => (
            <View key={item.row} role="listitem" style={styles.row}>
              <View style={styles.top}>
                <AppText variant="label" numberOfLines={2} style={styles.name}>
                  {item.name || t('rows.noName')}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {t('rows.number', { row: item.row })}
                </AppText>
              </View>
              {renderDetail(item)}
            </View>
          ))}
        </View>
      )}
      {found.length > limit && (
        <Button
          variant="tinted"
          label={t('rows.more', { left: found.length - limit })}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  list: { gap: space.md },
  row: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  name: { flex: 1 },
}));
