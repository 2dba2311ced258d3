export interface LoadState {
  /** There is nothing to show yet. */
  isLoading: boolean;
  /** Why there is nothing to show. A failed refresh of what is shown is not an error. */
  error: Error | null;
  refetch(): Promise<unknown>;
}

interface QueryState extends Omit<LoadState, 'isLoading'> {
  data: unknown;
}

export function loadStateOf({ data, error, refetch }: QueryState): LoadState {
  return { isLoading: !data && !error, error: data ? null : error, refetch: () => refetch() };
}
