import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import UserSearchLine from 'react-native-remix-icon/src/icons/UserSearchLine';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ListName } from './useFilteredLists';
import { useLineFilter } from './useLineFilter';

interface Props {
  list: ListName;
  children?: ReactNode;
}

export function NoMatch({ list, children }: Props): ReactElement {
  const { t } = useTranslation('lineTools', { keyPrefix: 'noMatch' });
  const { close } = useLineFilter();
  return (
    <ScrollColumn>
      <EmptyState icon={UserSearchLine} tone="neutral" message={t(list)}>
        <Button label={t('clear')} variant="tinted" onPress={close} />
        {children}
      </EmptyState>
    </ScrollColumn>
  );
}
