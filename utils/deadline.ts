/** Settles as `work` does, or rejects with `lateError()` once the time is up. */
export async function withDeadline<Result>(
  work: Promise<Result>,
  milliseconds: number,
  lateError: () => Error,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(lateError()), milliseconds);
  });
  try {
    return await Promise.race([work, deadline]);
  } finally {
    clearTimeout(timer);
  }
}
