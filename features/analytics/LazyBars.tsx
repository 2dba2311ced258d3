import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsOnline } from '@/features/sync/useIsOnline';
import type { BarsProps } from './Bars';
import type { Plot } from './points';
import { useWidth } from './useWidth';

const HEIGHT = 220;

type Loaded = { Bars: ComponentType<BarsProps> };

async function loadBars(): Promise<Loaded> {
  return import('./Bars');
}

/** The chart library is large and hosts never need it, so a browser fetches it on first use. */
export function LazyBars(plot: Plot): ReactElement {
  const { t } = useTranslation('analytics');
  const isOnline = useIsOnline();
  const [width, measure] = useWidth();
  const [chart, setChart] = useState<Loaded | 'loading' | 'unavailable'>('loading');
  useEffect(() => {
    loadBars().then(setChart, () => setChart('unavailable'));
  }, [isOnline]);

  return (
    <View onLayout={measure} style={styles.frame}>
      {chart === 'loading' && <LoadingState />}
      {chart === 'unavailable' && (
        <AppText variant="small" color="textMuted" centered>
          {t('chart.unavailable')}
        </AppText>
      )}
      {typeof chart === 'object' && width > 0 && (
        <chart.Bars {...plot} width={width} height={HEIGHT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, justifyContent: 'center', overflow: 'hidden', cursor: 'pointer' },
});
