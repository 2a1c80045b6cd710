const forget = (): void => undefined;

/** Runs jobs one after another, whether or not the earlier ones succeed. */
export function takingTurns(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.then(forget, forget);
    return result;
  };
}
