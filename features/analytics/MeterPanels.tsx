import type { Analytics, PeriodFigures, TextFigures } from '@turnlark/rules/types/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter } from './Meter';
import { Panel } from './Panel';
import { wordGuests, wordShare, wordWait } from './wordFigures';

const TEXT_OUTCOMES = [
  { outcome: 'delivered', tone: 'success' },
  { outcome: 'replied', tone: 'brand' },
  { outcome: 'failed', tone: 'danger' },
] as const;

export function MessageRates({ texts }: { texts: TextFigures }): ReactElement {
  const { t } = useTranslation('analytics');
  if (texts.sent === 0) return <Panel title={t('texts.title')} caption={t('texts.empty')} />;
  return (
    <Panel title={t('texts.title')} caption={t('texts.caption', { count: texts.sent })}>
      {TEXT_OUTCOMES.map(({ outcome, tone }) => {
        const share = texts[`${outcome}Rate`] ?? 0;
        return (
          <Meter
            key={outcome}
            label={t(`texts.${outcome}`)}
            detail={t('figure.texts', { count: texts[outcome] })}
            figure={wordShare(share)}
            share={share}
            tone={tone}
          />
        );
      })}
    </Panel>
  );
}

export function JoinSources({
  sources,
  joined,
}: Pick<Analytics, 'sources' | 'joined'>): ReactElement {
  const { t } = useTranslation('analytics');
  if (joined === 0) return <Panel title={t('sources.title')} caption={t('noneJoined')} />;
  return (
    <Panel title={t('sources.title')} caption={t('sources.caption', { count: joined })}>
      {sources.map(({ source, joined: count }) => (
        <Meter
          key={source}
          label={t(`sources.${source}`)}
          detail={wordGuests(count)}
          figure={wordShare(count / joined)}
          share={count / joined}
        />
      ))}
    </Panel>
  );
}

interface QuoteProps {
  figures: PeriodFigures;
  longTerm: boolean;
}

export function QuoteAccuracy({ figures, longTerm }: QuoteProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { quotedWaitMin: quoted, actualWaitMin: actual, withinQuoteRate: within } = figures;
  if (quoted === null || actual === null || within === null)
    return <Panel title={t('quotes.title')} caption={t('quotes.empty')} />;
  const longer = Math.max(quoted, actual, 1);
  return (
    <Panel title={t('quotes.title')} caption={t('quotes.caption')}>
      <Meter
        label={t('quotes.quoted')}
        figure={wordWait(quoted, longTerm)}
        share={quoted / longer}
        tone="neutral"
      />
      <Meter
        label={t('quotes.actual')}
        figure={wordWait(actual, longTerm)}
        share={actual / longer}
      />
      <Meter label={t('quotes.within')} figure={wordShare(within)} share={within} tone="success" />
    </Panel>
  );
}
