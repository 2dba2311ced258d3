import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@turnlark/rules/limits';
import type { Problem } from '@turnlark/rules/refusal';
import type { ImportOptions } from '@turnlark/rules/schemas/imports';
import type { ImportPreview, ImportResult } from '@turnlark/rules/types/imports';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { problemOf } from '@/services/api/ApiError';
import type { NamedFile } from '@/services/files/types';
import { useServices } from '@/services/ServicesContext';
import { stepAfter, stepBefore, type Step } from './steps';

/** Android and Windows each have names of their own for CSV. */
const FILE_TYPES = [
  '.xlsx',
  '.csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

/** Nobody who was served or cancelled waits again unless the manager says so. */
const FIRST_OPTIONS: ImportOptions = { skipEnded: true };

/** The preview always belongs to these options, so what is added is what was shown. */
export interface Draft {
  file: NamedFile;
  options: ImportOptions;
  preview: ImportPreview;
}

interface Reading extends Omit<Draft, 'preview'> {
  from: Step;
}

export interface ImportFlow {
  step: Step;
  draft?: Draft;
  result?: ImportResult;
  problem?: Problem;
  isBusy: boolean;
  chooseFile: () => void;
  chooseSheet: (sheet: number) => void;
  /** Takes this step's answer and goes on. The review is the last step, and stays. */
  answer: (changes: ImportOptions) => void;
  back: () => void;
  add: (sendTexts: boolean) => void;
}

export interface StepProps {
  flow: ImportFlow;
  draft: Draft;
}

export function useImport(locationId: string): ImportFlow {
  const { api, files } = useServices();
  const [step, setStep] = useState<Step>('file');
  const [draft, setDraft] = useState<Draft>();
  const [problem, setProblem] = useState<Problem>();
  const calls = {
    // The answers list guests, so they leave the cache with the screen.
    gcTime: 0,
    onMutate: (): void => setProblem(undefined),
    onError: (error: unknown): void => setProblem(problemOf(error)),
  };
  const adding = useMutation({
    ...calls,
    mutationFn: ({ file, options }: Draft) =>
      api.call('importGuests', { id: locationId, file, input: options }),
  });
  const reading = useMutation({
    ...calls,
    mutationFn: ({ file, options }: Reading) =>
      api.call('previewImport', { id: locationId, file, input: options }),
    onSuccess: (preview, { file, options, from }) => {
      setDraft({ file, options, preview });
      setStep(stepAfter(from, preview));
    },
  });
  const isBusy = reading.isPending || adding.isPending;

  async function pickAndRead(): Promise<void> {
    const file = await files.pick({ types: FILE_TYPES, maxBytes: LIMITS.importBytes });
    if (!file) return;
    adding.reset();
    setStep('file');
    reading.mutate({ file, options: FIRST_OPTIONS, from: 'file' });
  }

  return {
    step,
    draft,
    result: adding.data,
    problem,
    isBusy,
    chooseFile: () => void pickAndRead().catch(calls.onError),
    chooseSheet: (sheet) => {
      if (!draft || isBusy || sheet === draft.preview.sheet) return;
      reading.mutate({ file: draft.file, options: { ...FIRST_OPTIONS, sheet }, from: 'file' });
    },
    answer: (changes) => {
      if (!draft || isBusy) return;
      const options = { ...draft.options, ...changes };
      setProblem(undefined);
      if (shallowEqual(options, draft.options)) setStep(stepAfter(step, draft.preview));
      else reading.mutate({ file: draft.file, options, from: step });
    },
    back: () => {
      if (!draft || isBusy) return;
      setProblem(undefined);
      setStep(stepBefore(step, draft.preview));
    },
    add: (sendTexts) => {
      if (draft) adding.mutate({ ...draft, options: { ...draft.options, sendTexts } });
    },
  };
}
