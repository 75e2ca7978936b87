/** For native calls that may never answer. Giving up does not stop the work. */
export function withinTime<Result>(milliseconds: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error('That took too long. Please try again.'));
    const timer = setTimeout(giveUp, milliseconds);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
