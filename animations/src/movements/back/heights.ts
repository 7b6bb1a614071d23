export const BENCH_TOP_M = 0.44;
export const PULL_UP_BAR_M = 2.36;
