import type { Problem, RefusalKind } from '@turnlark/rules/refusal';

/** Its input and output are copied between threads, so they hold data only. */
export type Task<Input, Output> = (input: Input) => Output | Promise<Output>;

export type TaskReply<Output> = { output: Output } | { kind: RefusalKind; problem: Problem };
