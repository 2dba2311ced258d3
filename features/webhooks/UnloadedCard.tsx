import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { problemOf } from '@/services/api/ApiError';

/** Holds a card's place until its query has data. */
export function UnloadedCard({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactElement {
  return (
    <Card title={title}>
      {query.error ? (
        <ErrorState problem={problemOf(query.error)} onRetry={() => void query.refetch()} />
      ) : (
        <LoadingState />
      )}
    </Card>
  );
}
