/** Returns a function that runs operations one at a time, in call order. A failure does not stop the later ones. */
export function createSerialExecutor(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
