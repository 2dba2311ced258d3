import type { Analytics } from '@turnlark/rules/types/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import CalendarLine from 'react-native-remix-icon/src/icons/CalendarLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import PulseLine from 'react-native-remix-icon/src/icons/PulseLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import TimerLine from 'react-native-remix-icon/src/icons/TimerLine';
import UserUnfollowLine from 'react-native-remix-icon/src/icons/UserUnfollowLine';
import { AppText } from '@/components/ui/AppText';
import { useToday } from '@/features/guest/useToday';
import { GuestsPerDay, WaitPerDay } from './DayCharts';
import { FigureTile } from './FigureTile';
import { Grid } from './Grid';
import { GuestsPerHour, PeakHours } from './HourCharts';
import { JoinSources, MessageRates, QuoteAccuracy } from './MeterPanels';
import { wordRange } from './wordDates';
import { wordNumber, wordWait } from './wordFigures';

const TILES = [
  { figure: 'averageWaitMin', icon: TimeLine, tone: 'brand', isWait: true },
  { figure: 'medianWaitMin', icon: TimerLine, tone: 'brand', isWait: true },
  { figure: 'guestsPerHour', icon: PulseLine, tone: 'neutral', isWait: false },
  { figure: 'guestsPerDay', icon: CalendarLine, tone: 'neutral', isWait: false },
  { figure: 'joined', icon: GroupLine, tone: 'brand', isWait: false },
  { figure: 'served', icon: CheckLine, tone: 'success', isWait: false },
  { figure: 'cancelled', icon: CloseLine, tone: 'warning', isWait: false },
  { figure: 'noShow', icon: UserUnfollowLine, tone: 'danger', isWait: false },
] as const;

/** Window widths, at the usual text size, from which that many cards fit side by side. */
const TWO_CARDS = 720;
const THREE_CARDS = 1080;

/** Rounded first, so that a change agrees with the two figures beside it. */
function asShown(value: number | null, isWait: boolean): number | null {
  return value === null ? null : Number(value.toFixed(isWait ? 0 : 1));
}

interface Props {
  figures: Analytics;
  longTerm: boolean;
}

export function Report({ figures, longTerm }: Props): ReactElement {
  const { t } = useTranslation('analytics');
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const columns = room >= TWO_CARDS ? 2 : 1;
  const { previous, days, hours } = figures;
  const isUnfinished = figures.to >= today;
  return (
    <>
      <Grid columns={columns * 2}>
        {TILES.map(({ figure, isWait, ...look }) => (
          <FigureTile
            key={figure}
            label={t(`tiles.${figure}`)}
            value={asShown(figures[figure], isWait)}
            previous={asShown(previous[figure], isWait)}
            word={isWait ? (minutes) => wordWait(minutes, longTerm) : wordNumber}
            {...look}
          />
        ))}
      </Grid>
      <AppText variant="caption" color="textMuted">
        {t(isUnfinished ? 'change.noteUnfinished' : 'change.note', {
          range: wordRange(previous, today),
        })}
      </AppText>
      <Grid columns={columns}>
        <PeakHours hours={hours} heatmap={figures.heatmap} />
        <GuestsPerHour hours={hours} />
      </Grid>
      {days.length > 1 && (
        <Grid columns={columns}>
          <GuestsPerDay days={days} />
          <WaitPerDay days={days} longTerm={longTerm} />
        </Grid>
      )}
      <Grid columns={room >= THREE_CARDS ? 3 : columns}>
        <QuoteAccuracy figures={figures} longTerm={longTerm} />
        <MessageRates texts={figures.texts} />
        <JoinSources sources={figures.sources} joined={figures.joined} />
      </Grid>
    </>
  );
}
