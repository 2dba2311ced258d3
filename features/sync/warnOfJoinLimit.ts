import { router } from 'expo-router';
import { showToast } from '@/components/ui/showToast';
import { i18n } from '@/i18n';

/** Guests on a venue's Wi-Fi share one address, so a busy night can reach its limit. */
export function warnOfJoinLimit(canRaise: boolean): void {
  const action = {
    label: i18n.t('sync:joinLimit.raise'),
    onPress: (): void => router.navigate('/settings/limits'),
  };
  showToast({
    tone: 'warning',
    message: i18n.t(canRaise ? 'sync:joinLimit.reached' : 'sync:joinLimit.askManager'),
    action: canRaise ? action : undefined,
  });
}
