import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Glyph } from '@/components/ui/Icon';

interface Props {
  reason: 'notFound' | 'forbidden';
  icon: Glyph;
}

export function DeadEnd({ reason, icon }: Props): ReactElement {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();

  function goHome(): void {
    // A tab has nothing to dismiss.
    if (navigation.getState()?.type === 'tab') router.navigate('/');
    else router.dismissTo('/');
  }

  return (
    <Page title={t(`${reason}.title`)}>
      <ScrollColumn>
        <EmptyState icon={icon} message={t(`${reason}.message`)}>
          <Button label={t('home')} onPress={goHome} />
        </EmptyState>
      </ScrollColumn>
    </Page>
  );
}
