import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { ColumnsStep } from './ColumnsStep';
import { DatesStep } from './DatesStep';
import { FileStep } from './FileStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { useImport } from './useImport';

/** Starts afresh if the location changes, so no list lands on another. */
export function ImportScreen(): ReactElement {
  const { id } = useCurrentLocation();
  return (
    <RequirePermission to="useReports">
      <Steps key={id} locationId={id} />
    </RequirePermission>
  );
}

function Steps({ locationId }: { locationId: string }): ReactElement {
  const flow = useImport(locationId);
  const { step, draft, result } = flow;
  // Back means one step back, until there is nothing to lose by leaving.
  usePreventRemove(step !== 'file' && !result, flow.back);

  if (!draft || step === 'file') return <FileStep flow={flow} />;
  if (result) return <ResultStep flow={flow} draft={draft} result={result} />;
  if (step === 'dates') return <DatesStep flow={flow} draft={draft} />;
  if (step === 'review') return <ReviewStep flow={flow} draft={draft} />;
  return <ColumnsStep key={draft.preview.sheet} flow={flow} draft={draft} />;
}
