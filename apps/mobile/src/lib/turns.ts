/** Makes a function that runs each task after those given before it, whether or not they failed. */
export function takeTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Result | Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = Promise.allSettled([result]);
    return result;
  };
}
