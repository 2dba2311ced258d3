import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useIsOnline } from '@/features/sync/useIsOnline';

interface Props {
  label: string;
  question: string;
  warning: string;
  confirmLabel: string;
  busy: boolean;
  onConfirm: () => void;
}

/** For a call that cannot be taken back: it needs a connection, and asks first. */
export function DangerButton({
  label,
  question,
  warning,
  confirmLabel,
  busy,
  onConfirm,
}: Props): ReactElement {
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button
        label={label}
        variant="outline"
        tone="danger"
        busy={busy}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        tone="danger"
        title={question}
        message={warning}
        confirmLabel={confirmLabel}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
