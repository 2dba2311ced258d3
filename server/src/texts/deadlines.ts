// The longest wait, then the longest claim, and a sweep after each, come to 30 seconds.
export const SWEEP_EVERY_MS = 1_000;
/** Applies only once none of the account's sends has got through for as long. */
export const LONGEST_WAIT_MS = 15_000;
export const LONGEST_CLAIM_MS = 13_000;

/** Leaves time to record the outcome before the claim runs out. */
export const SEND_TIMEOUT_MS = 10_000;

/** The pause after each send that never reached the gateway. */
export const BACKOFF_MS = [500, 1_000, 2_000, 4_000];
