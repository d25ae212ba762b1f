/** The result of `work`, or null when it takes longer. A late result is ignored. */
export function within<Result>(
  milliseconds: number,
  work: Promise<Result>,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), milliseconds);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
