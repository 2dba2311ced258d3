import { gatherCrowd } from './gather';

interface Run<Item, Result> {
  items: Item[];
  started: boolean;
  results: Promise<Result[]>;
}

/**
 * Work that a crowd asks for one by one. Each group has one run under way, and items that come
 * meanwhile share the next, so a crowd takes one database connection. `work` answers them in order.
 */
export function sharedRuns<Item, Result>(
  groupOf: (item: Item) => string,
  work: (items: [Item, ...Item[]]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  const latest = new Map<string, Run<Item, Result>>();

  function nextRun(group: string): Run<Item, Result> {
    const last = latest.get(group);
    if (last && !last.started) return last;
    const run: Run<Item, Result> = {
      items: [],
      started: false,
      results: Promise.allSettled([last?.results, last && gatherCrowd()])
        .then(() => {
          run.started = true;
          return work(run.items as [Item, ...Item[]]);
        })
        .finally(() => {
          if (latest.get(group) === run) latest.delete(group);
        }),
    };
    latest.set(group, run);
    return run;
  }

  return async (item) => {
    const run = nextRun(groupOf(item));
    const index = run.items.push(item) - 1;
    return (await run.results)[index] as Result;
  };
}
