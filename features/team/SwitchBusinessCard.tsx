import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowLeftRightLine from 'react-native-remix-icon/src/icons/ArrowLeftRightLine';
import { MenuCard } from '@/components/ui/MenuCard';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectMemberId } from '@/store/selectors';
import { SwitchBusinessForm } from './SwitchBusinessForm';

/** Shows nothing to someone who is on one team only. */
export function SwitchBusinessCard(): ReactElement | null {
  const { t } = useTranslation('team', { keyPrefix: 'switch' });
  const { api } = useServices();
  const currentId = useAppSelector(selectMemberId);
  const [isOpen, setOpen] = useState(false);
  const { data: memberships = [] } = useQuery({
    queryKey: ['memberships', currentId],
    queryFn: async () => (await api.call('listMemberships')).memberships,
    enabled: currentId !== null,
    staleTime: 0,
  });
  const others = memberships.filter(({ memberId }) => memberId !== currentId);
  if (others.length === 0) return null;

  return (
    <>
      <MenuCard
        icon={ArrowLeftRightLine}
        label={t('title')}
        detail={t('detail', { count: memberships.length })}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('title')} onClose={() => setOpen(false)}>
        <SwitchBusinessForm others={others} />
      </Sheet>
    </>
  );
}
