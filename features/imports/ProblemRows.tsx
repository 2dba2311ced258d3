import type { ImportProblem } from '@turnlark/rules/types/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { wordProblem } from '@/i18n/wordProblem';
import { RowList } from './RowList';
import { shortenCell } from './shortenCell';

interface FaultyRow extends Pick<ImportProblem, 'row' | 'name'> {
  problems: ImportProblem[];
}

function groupByRow(problems: ImportProblem[]): FaultyRow[] {
  const rows = new Map<number, FaultyRow>();
  for (const problem of problems) {
    const { row, name } = problem;
    rows.set(row, { row, name, problems: [...(rows.get(row)?.problems ?? []), problem] });
  }
  return [...rows.values()];
}

export function ProblemRows({ problems }: { problems: ImportProblem[] }): ReactElement {
  const { t } = useTranslation('importing', { keyPrefix: 'problems' });
  return (
    <>
      <AppText variant="small" color="textSecondary">
        {t('help')}
      </AppText>
      <RowList
        label={t('title')}
        rows={groupByRow(problems)}
        renderDetail={(row) =>
          row.problems.map(({ column, value, ...problem }, index) => (
            <View key={index}>
              {column !== null && (
                <AppText variant="caption" color="textSecondary">
                  {t(value ? 'cell' : 'emptyCell', {
                    column: shortenCell(column),
                    value: shortenCell(value),
                  })}
                </AppText>
              )}
              <AppText variant="caption" tone="danger">
                {wordProblem(problem)}
              </AppText>
            </View>
          ))
        }
      />
    </>
  );
}
