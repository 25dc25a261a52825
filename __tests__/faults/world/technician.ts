import { seconds } from "../../support/time";
import { KIT } from "../kit";

const INTERVALS_SECONDS = [1, 10, 5, 60, 7, 30, 3];

/** Keeps all eight instruments connected and a recording running, as far as taps can. */
export function createTechnician({ dice, time, journal }) {
  let started = 0;
  let stopAt = null;

  async function start(phone) {
    const intervalSeconds = INTERVALS_SECONDS[started % INTERVALS_SECONDS.length];
    const durationSeconds = started % 3 === 1 ? dice.whole(60, 900) : null;
    const id = await phone.startRecording({ intervalSeconds, durationSeconds });
    journal.note("start", { id, intervalSeconds, durationSeconds, startedAt: Date.now() });
    started += 1;
    const patienceMs = seconds(intervalSeconds) * dice.anyScale(60, 600);
    stopAt = durationSeconds ? Infinity : time.elapsed() + patienceMs;
  }

  function noteEnd(cause) {
    if (stopAt !== null) journal.note("end", { cause });
    stopAt = null;
  }

  async function stop(phone) {
    await phone.recorder.stop();
    noteEnd("stopped");
  }

  async function work(phone) {
    for (const blueprint of KIT) {
      const status = phone.connection(blueprint)?.status;
      if (!status || status === "failed") void phone.connect(blueprint);
    }
    if (stopAt === null && phone.live.store.getState().channels.length > 0) await start(phone);
    else if (stopAt !== null && time.elapsed() >= stopAt) await stop(phone);
  }

  return { work, stop, noteEnd };
}
