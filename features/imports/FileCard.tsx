import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FileExcel2Line from 'react-native-remix-icon/src/icons/FileExcel2Line';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Select } from '@/components/ui/Select';
import { themedStyles } from '@/theme/themedStyles';
import { countRows } from './outcomes';
import type { StepProps } from './useImport';

/** The chosen file, and which sheet to read if it has several. */
export function FileCard({ flow, draft: { file, preview } }: StepProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('importing', { keyPrefix: 'file' });
  return (
    <Card>
      <View style={styles.file}>
        <IconTile icon={FileExcel2Line} />
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('rows', { count: countRows(preview.counts) })}
          </AppText>
        </View>
        <Button
          variant="plain"
          label={t('change')}
          aria-label={t('changeFile')}
          disabled={flow.isBusy}
          onPress={flow.chooseFile}
          style={styles.change}
        />
      </View>
      {preview.sheets.length > 1 && (
        <Select
          label={t('sheet')}
          help={t('sheetHelp')}
          options={preview.sheets.map(({ name }, index) => ({ value: String(index), label: name }))}
          value={String(preview.sheet)}
          onChange={(index) => flow.chooseSheet(Number(index))}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  file: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  change: { paddingHorizontal: space.xs },
}));
