/** Rejects if `work` has not settled in time. The work itself goes on. */
export function withDeadline<T>(work: Promise<T>, deadlineMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${deadlineMs} ms.`)), deadlineMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
