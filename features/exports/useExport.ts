import { useMutation } from '@tanstack/react-query';
import type { Problem } from '@turnlark/rules/refusal';
import type { ExportChoice } from '@turnlark/rules/schemas/exports';
import { exportFileName } from '@turnlark/rules/sheets/fileName';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { problemOf } from '@/services/api/ApiError';
import type { NamedFile } from '@/services/files/types';
import { useServices } from '@/services/ServicesContext';

interface Export {
  start: () => void;
  isRunning: boolean;
  receivedBytes: number;
  problem?: Problem;
  /** What a browser saved, and a way to share it too if the browser has one. */
  downloaded?: { name: string; share?: () => void };
}

export function useExport(choice: ExportChoice): Export {
  const { t } = useTranslation('exporting');
  const { api, files } = useServices();
  const { id, name } = useCurrentLocation();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const {
    mutate,
    data: file,
    error,
    isPending,
  } = useMutation({
    mutationFn: async (): Promise<NamedFile> => ({
      ...(await api.call('exportFile', { id, input: choice, onProgress: setReceivedBytes })),
      name: exportFileName(name, choice),
    }),
    // The file lists guests, so it goes with the screen.
    gcTime: 0,
  });

  function share(ready: NamedFile): void {
    files.share(ready).catch(() => showToast({ tone: 'danger', message: t('shareFailed') }));
  }

  return {
    start: () => {
      setReceivedBytes(0);
      // Given here, it is skipped once the screen has closed: no sheet opens over a kiosk.
      mutate(undefined, { onSuccess: (ready) => (files.download ?? share)(ready) });
    },
    isRunning: isPending,
    receivedBytes,
    problem: error ? problemOf(error) : undefined,
    downloaded: files.download &&
      file && {
        name: file.name,
        share: files.canShare(file) ? (): void => share(file) : undefined,
      },
  };
}
