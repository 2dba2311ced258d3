import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCountdown } from './useCountdown';

const IDLE_S = 45;
/** The least that WCAG gives someone to ask for more time. */
const WARNING_S = 20;

export interface IdleTimer {
  restart(): void;
}

interface Props {
  ref: Ref<IdleTimer>;
  onAbandoned: () => void;
}

export function IdleWarning({ ref, onAbandoned }: Props): ReactElement {
  const { t } = useTranslation('kiosk', { keyPrefix: 'idle' });
  const { secondsLeft, restart } = useCountdown(IDLE_S + WARNING_S, onAbandoned);
  useImperativeHandle(ref, () => ({ restart }), [restart]);
  return (
    <Sheet
      visible={secondsLeft <= WARNING_S}
      title={t('title')}
      footer={<Button label={t('stay')} onPress={restart} />}
      onClose={restart}
    >
      <AppText color="textSecondary">{t('message', { count: secondsLeft })}</AppText>
    </Sheet>
  );
}
