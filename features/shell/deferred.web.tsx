import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsOnline } from '@/features/sync/useIsOnline';
import type { Deferred, Parts } from './deferred';

const RETRY_MS = 10_000;

type Progress = Parts | 'unasked' | 'loading' | 'failed';

let progress: Progress = 'unasked';
let retry: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function report(next: Progress): void {
  progress = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function useProgress(): Progress {
  return useSyncExternalStore(subscribe, () => progress);
}

/** Keeps trying until the parts are here, so that they are at hand when the network next goes. */
export function preloadDeferred(): void {
  if (progress !== 'unasked' && progress !== 'failed') return;
  clearTimeout(retry);
  report('loading');
  import('./deferredParts').then(report, () => {
    report('failed');
    retry = setTimeout(preloadDeferred, RETRY_MS);
    window.addEventListener('online', preloadDeferred, { once: true });
  });
}

export function useDeferred(): Parts | undefined {
  const parts = useProgress();
  return typeof parts === 'object' ? parts : undefined;
}

/** Stands for one of the parts, and shows a spinner or a retry until that has arrived. */
export function deferred<Name extends keyof Parts>(name: Name): Deferred<Name> {
  return function DeferredPart(props): ReactElement {
    return <WhenLoaded name={name} props={props as object} />;
  };
}

function WhenLoaded({ name, props }: { name: keyof Parts; props: object }): ReactElement {
  const parts = useProgress();
  if (typeof parts === 'string') {
    return <View style={styles.fill}>{parts === 'failed' ? <Failure /> : <LoadingState />}</View>;
  }
  const Part = parts[name] as ComponentType;
  return <Part {...props} />;
}

function Failure(): ReactElement {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  return (
    <ErrorState problem={{ code: 'unreachable' }} onRetry={preloadDeferred}>
      {/* An upgraded server no longer has this build's files. */}
      {isOnline && (
        <Button label={t('reload')} variant="outline" onPress={() => window.location.reload()} />
      )}
    </ErrorState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, justifyContent: 'center' } });
