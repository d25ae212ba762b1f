/** Makes calls wait for their turn. One that fails does not stop those behind it. */
export function oneAtATime<Input, Output>(
  work: (input: Input) => Promise<Output>,
): (input: Input) => Promise<Output> {
  let lastInLine: Promise<unknown> = Promise.resolve();

  return (input) => {
    const output = lastInLine.then(() => work(input));
    // Drops the output, which can be large, so that the line does not keep it in memory.
    lastInLine = Promise.allSettled([output]).then(() => undefined);
    return output;
  };
}
