import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { RefusedEdit } from '@/store/refusedSlice';
import { themedStyles } from '@/theme/themedStyles';
import { Banner } from './Banner';
import { useEngine } from './EngineContext';
import { listGuests } from './listGuests';
import { RefusedEditCard } from './RefusedEditCard';

const AT_A_TIME = 50;

/** A banner that stays until the host has looked through the edits that the server refused. */
export function RefusedEdits({ edits }: { edits: RefusedEdit[] }): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'review' });
  const styles = useStyles();
  const { refusals } = useEngine();
  const [isOpen, setIsOpen] = useState(false);
  const shown = edits.slice(0, AT_A_TIME);
  return (
    <>
      <Banner
        tone="danger"
        icon={ErrorWarningLine}
        title={t('banner', { count: edits.length })}
        caption={listGuests(edits.map(({ entry }) => entry))}
        action={
          <Button
            variant="plain"
            tone="danger"
            label={t('open')}
            style={styles.open}
            onPress={() => setIsOpen(true)}
          />
        }
      />
      <Sheet visible={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        <View role="list" style={styles.list}>
          {shown.map((edit) => (
            <RefusedEditCard key={edit.id} edit={edit} />
          ))}
        </View>
        <Button
          label={t(edits.length > AT_A_TIME ? 'dismissShown' : 'dismissAll')}
          onPress={() => refusals.dismiss(shown)}
        />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  open: { paddingHorizontal: space.xs },
  list: { gap: space.sm },
}));
