// A row's `seq` rises with its team's revision, so these depend on no clock.
export const oldestFirst = (a: { seq: number }, b: { seq: number }): number => a.seq - b.seq;
export const newestFirst = (a: { seq: number }, b: { seq: number }): number => b.seq - a.seq;
