import type { ImportCounts } from '@turnlark/rules/types/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { countRows, OUTCOME_TONES, OUTCOMES } from './outcomes';
import { shortenCell } from './shortenCell';
import type { Draft } from './useImport';

interface Props {
  draft: Draft;
  counts: ImportCounts;
  isDone?: boolean;
}

/** Accounts for every row of the file, and for what in it is not a guest. */
export function Tally({ draft: { file, preview }, counts, isDone }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { t } = useTranslation('importing', { keyPrefix: 'tally' });
  const unread = {
    titles: preview.titleRows.map(({ text }) => text),
    columns: preview.columns
      .filter(({ target, samples }) => target === 'ignore' && samples.length > 0)
      .map(({ header, letter }) => header || letter),
    sheets: preview.sheets.filter((_, index) => index !== preview.sheet).map(({ name }) => name),
  };

  return (
    <Card title={t('title', { count: countRows(counts), file: shortenCell(file.name) })}>
      <View role="list" aria-label={t('label')} style={styles.tiles}>
        {OUTCOMES.filter((outcome) => outcome === 'ready' || counts[outcome] > 0).map((outcome) => {
          const count = counts[outcome];
          const tone = count > 0 ? OUTCOME_TONES[outcome] : 'neutral';
          return (
            <View
              key={outcome}
              role="listitem"
              style={[styles.tile, { backgroundColor: tones[tone].tint }]}
            >
              <AppText variant="title" tone={tone}>
                {t('figure', { figure: count })}
              </AppText>
              <AppText variant="caption" tone={tone}>
                {t(isDone && outcome === 'ready' ? 'added' : outcome)}
              </AppText>
            </View>
          );
        })}
      </View>
      {(['titles', 'columns', 'sheets'] as const)
        .filter((part) => unread[part].length > 0)
        .map((part) => (
          <AppText key={part} variant="caption" color="textMuted">
            {t(part, {
              count: unread[part].length,
              names: unread[part].map(shortenCell).join(' · '),
            })}
          </AppText>
        ))}
    </Card>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 100,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
}));
