import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArchiveLine from 'react-native-remix-icon/src/icons/ArchiveLine';
import PencilLine from 'react-native-remix-icon/src/icons/PencilLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useChooseLocation } from '@/features/session/useChooseLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { themedStyles } from '@/theme/themedStyles';
import { LocationRow, type LocationRowProps } from './LocationRow';
import { useArchiving } from './useArchiving';

export function LocationCard(props: LocationRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('locations');
  const chooseLocation = useChooseLocation();
  const isOnline = useIsOnline();
  const archiving = useArchiving('archive');
  const [asking, setAsking] = useState(false);
  const { id, name } = props.summary ?? props.location;
  const count = props.summary?.live ?? 0;

  function edit(): void {
    chooseLocation(id);
    router.push('/locations/edit');
  }

  function confirm(): void {
    setAsking(false);
    if (count === 0) return archiving.mutate(id);
    chooseLocation(id);
    router.dismissTo('/');
  }

  return (
    <Card role="group" aria-label={name}>
      <LocationRow {...props} />
      <View style={styles.buttons}>
        <Button
          icon={PencilLine}
          label={t('editThis')}
          variant="tinted"
          onPress={edit}
          style={styles.button}
        />
        <Button
          icon={ArchiveLine}
          label={t('archive.label')}
          variant="tinted"
          tone="neutral"
          disabled={!isOnline}
          busy={archiving.isPending}
          onPress={() => setAsking(true)}
          style={styles.button}
        />
      </View>
      <ConfirmDialog
        visible={asking}
        tone={count > 0 ? 'brand' : 'danger'}
        title={t(count > 0 ? 'occupied.title' : 'archive.title', { name })}
        message={count > 0 ? t('occupied.message', { count }) : t('archive.message')}
        confirmLabel={t(count > 0 ? 'occupied.label' : 'archive.label')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
}));
