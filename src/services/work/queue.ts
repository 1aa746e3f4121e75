/** Runs tasks one after another. A failed task rejects for its own caller alone. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();

  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
