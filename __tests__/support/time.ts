export const START = new Date("2027-01-07T09:10:00+01:00").getTime();

export const seconds = (count) => count * 1000;
export const minutes = (count) => seconds(count * 60);
export const hours = (count) => minutes(count * 60);

/** Every pending timer is dropped, as when an app is killed. */
export function restartClock(now = START) {
  jest.useFakeTimers({ now, doNotFake: ["nextTick", "queueMicrotask"] });
}

export const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

/** Moves the phone's clock without running any timer. */
export const shiftClock = (milliseconds) => jest.setSystemTime(Date.now() + milliseconds);

/** Lets time pass until the promise has settled. */
export async function finish(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await pass(0);
  while (!isSettled) await pass(50);
  return promise;
}
