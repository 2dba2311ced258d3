import type { KioskPlace } from '@turnlark/rules/routes/kiosk';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import LockLine from 'react-native-remix-icon/src/icons/LockLine';
import { SafeAreaView } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Page } from '@/components/layout/Page';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { useBackOut } from '@/features/lineTools/useBackOut';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { KioskForm } from './KioskForm';
import { LeaveSheet } from './LeaveSheet';
import { Thanks } from './Thanks';
import { Unavailable } from './Unavailable';
import { useKioskView } from './useKioskView';
import { useStayAwake } from './useStayAwake';

function stayPut(): void {}

function Kiosk({ locationId }: { locationId: string }): ReactElement {
  const { t } = useTranslation('kiosk');
  const { api } = useServices();
  const { data: view, error, refetch } = useKioskView(locationId);
  const outage = useIsOnline() ? error && 'refused' : 'offline';
  // Each guest gets a newly mounted form, so nothing of the last one can linger in it.
  const [visit, setVisit] = useState<{ number: number; place?: KioskPlace }>({ number: 0 });
  const startOver = useCallback(() => setVisit(({ number }) => ({ number: number + 1 })), []);
  const [leaving, setLeaving] = useState(false);
  useStayAwake();
  useBackOut(stayPut);
  // The host's last toast may name a guest.
  useEffect(() => Toast.hide(), []);

  function content(): ReactElement {
    if (visit.place) return <Thanks place={visit.place} onDone={startOver} />;
    if (!view) return outage ? <Unavailable reason={outage} /> : <LoadingState />;
    return (
      <KioskForm
        key={visit.number}
        view={view}
        obstacle={outage ?? view.closed}
        onClear={startOver}
        onJoin={async (input) => {
          const place = await api
            .call('checkInAtKiosk', { id: locationId, input })
            .finally(() => void refetch());
          setVisit({ ...visit, place });
        }}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page
        title={view?.location.name ?? t('form.title')}
        actions={
          <IconButton icon={LockLine} label={t('leave.label')} onPress={() => setLeaving(true)} />
        }
      >
        <StatusBar hidden />
        <SafeAreaView edges={['bottom']} style={styles.fill}>
          {content()}
        </SafeAreaView>
        {leaving && <LeaveSheet onClose={() => setLeaving(false)} />}
      </Page>
    </KeyboardAvoidingView>
  );
}

export function KioskScreen(): ReactElement | null {
  const locationId = useAppSelector((state) => state.session.kioskLocationId);
  return locationId ? <Kiosk locationId={locationId} /> : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
