import { breakdowns, periodFigures } from '@turnlark/rules/analytics/figures';
import { previousRange } from '@turnlark/rules/analytics/range';
import { clockSpans } from '@turnlark/rules/analytics/spans';
import type { JoinSums, OutcomeSums, PeriodSums, TextSums } from '@turnlark/rules/analytics/sums';
import type { Analytics, DayRange } from '@turnlark/rules/types/analytics';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { JOIN_SUMS, MEDIAN_WAIT, OUTCOME_SUMS, PLANNER_SETTINGS, TEXT_SUMS } from './sql';

type ZonedLocations = readonly { id: string; tz: string }[];

/** However many reports are asked for, most of the database's connections stay free for the line. */
const inTurn = pLimit(4);

function spansOf(locations: ZonedLocations, range: DayRange): object[] {
  return [...new Set(locations.map(({ tz }) => tz))].flatMap((zone) =>
    clockSpans(range, zone).flatMap((span) =>
      locations.filter(({ tz }) => tz === zone).map(({ id }) => ({ ...span, locationId: id })),
    ),
  );
}

async function readSums(
  db: Database,
  locations: ZonedLocations,
  range: DayRange,
): Promise<PeriodSums> {
  const spans = JSON.stringify(spansOf(locations, range));
  const read = <Row extends object>(sql: string): Promise<Row[]> =>
    inTurn(() =>
      db.sequelize.transaction(async (transaction) => {
        await db.sequelize.query(PLANNER_SETTINGS, { transaction });
        return db.rows<Row>(sql, [spans], transaction);
      }),
    );
  const [joins, outcomes, texts, [median]] = await Promise.all([
    read<JoinSums>(JOIN_SUMS),
    read<OutcomeSums>(OUTCOME_SUMS),
    read<TextSums>(TEXT_SUMS),
    read<{ minutes: number | null }>(MEDIAN_WAIT),
  ]);
  return { joins, outcomes, texts, medianWaitMin: median?.minutes ?? null };
}

/** The figures of the locations together, with the range read in each one's own time zone. */
export async function readAnalytics(
  { db }: Pick<ServerContext, 'db'>,
  locations: ZonedLocations,
  range: DayRange,
): Promise<Analytics> {
  const earlier = previousRange(range);
  const [sums, earlierSums] = await Promise.all([
    readSums(db, locations, range),
    readSums(db, locations, earlier),
  ]);
  return {
    ...periodFigures(range, sums),
    ...breakdowns(range, sums),
    previous: periodFigures(earlier, earlierSums),
  };
}
