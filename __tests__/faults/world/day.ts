import { startPhone } from "../../support/phone";
import { scratchFolder } from "../../support/scratch";
import { minutes, restartClock, seconds } from "../../support/time";
import { KIT, REFRIGERANT } from "../kit";
import { createAir } from "./air";
import { countListeners, liveHeapBytes } from "./census";
import { createDice } from "./dice";
import { createFaults, FAULT_KINDS } from "./faults";
import { createJournal } from "./journal";
import { mortalSqlite } from "./mortalSqlite";
import { createTechnician } from "./technician";
import { createWorldTime, settle } from "./worldTime";

/** Long enough for every link to come back and for Live's ten minutes of history to fill. */
const CALM_MS = minutes(13);
/** Behind seven others, each of which may take its whole time-out. */
const SLOWEST_RECONNECT_MS = minutes(2);
const PHONE_HINDRANCES = ["bluetoothOff", "longOutage", "pausedTimers", "kill"];
const LINK_HINDRANCES = ["droppedLink", "flappingLink", "outOfRange", "deafInstrument"];

/**
 * Lives through a day. A kill would wipe out any leak, so the second half has every fault but
 * that one, and a census is taken in the calm before it and in the calm after it.
 */
export async function liveThroughDay(seed, lengthMs) {
  restartClock();
  const folder = scratchFolder();
  const dice = createDice(seed);
  const time = createWorldTime();
  const journal = createJournal(time);
  const faults = createFaults({ dice, time, journal });
  const air = createAir({ dice, time, journal, faults });
  const technician = createTechnician({ dice, time, journal });
  const excusedAt = new Map();
  let phone;
  let listenerCount;

  async function launch() {
    function prepare({ ports }) {
      time.keepUptimeRunning();
      ports.radio = air.radio;
      ports.sqlite = mortalSqlite(ports.sqlite);
    }
    phone = await startPhone({ nearby: KIT, folder, now: Date.now(), prepare });
    listenerCount = countListeners(phone);
    for (const { id } of KIT) excusedAt.set(id, time.elapsed());
    await noteOpenCampaigns();
  }

  async function noteOpenCampaigns() {
    const rows = await phone.rows("SELECT id FROM campaigns WHERE status = 'recording'");
    for (const [id] of rows) journal.note("leftRecording", { id });
  }

  function noteNeglectedInstruments() {
    for (const blueprint of KIT) {
      const { id } = blueprint;
      const isExcused =
        (phone.connection(blueprint)?.status === "connected" && air.isHeard(id)) ||
        PHONE_HINDRANCES.some((kind) => faults.isOn(kind)) ||
        LINK_HINDRANCES.some((kind) => faults.isOn(kind, id));
      const isOverdue = time.elapsed() - excusedAt.get(id) > SLOWEST_RECONNECT_MS;
      if (isOverdue) journal.note("neglected", { id });
      if (isExcused || isOverdue) excusedAt.set(id, time.elapsed());
    }
  }

  /** Waits for a slot to be written, and strikes in the middle of that or when the wait is over. */
  async function closeInForKill() {
    const { sqlite } = phone.ports;
    if (!sqlite.isDying()) sqlite.dieAfter(dice.whole(1, 4));
    if (faults.isOn("kill") && !sqlite.isDead()) return;

    faults.end("kill");
    technician.noteEnd("killed");
    journal.note("kill", { inTransaction: sqlite.diedInTransaction() });
    await sqlite.closeFile();
    air.abandonLinks();
    time.passWithoutTimers(dice.anyScale(seconds(1), minutes(1)));
    await launch();
  }

  async function step(allowedKinds) {
    // Round steps make frames fall on the very millisecond of a slot or an expiry.
    const stepMs = dice.chance(0.998) ? 250 * dice.whole(1, 12) : dice.whole(250, 3000);
    if (faults.isOn("pausedTimers")) time.passWithoutTimers(stepMs);
    else await time.pass(stepMs);

    if (faults.advance(allowedKinds)) air.followFaults();
    air.reportDrops();
    air.sendFrames();
    await settle();

    noteNeglectedInstruments();
    if (!phone.recorder.isBusy()) technician.noteEnd("byItself");
    if (faults.isOn("kill") || phone.ports.sqlite.isDying()) return closeInForKill();
    if (!phone.recorder.isBusy()) await noteOpenCampaigns();
    await technician.work(phone);
  }

  async function halfDay(endsAt, kinds) {
    while (time.elapsed() < endsAt - CALM_MS) await step(kinds);
    while (time.elapsed() < endsAt) await step([]);
    // Each census is taken during a recording.
    if (!phone.recorder.isBusy()) await step([]);
    return {
      listeners: listenerCount() + air.subscriptionCount(),
      timers: jest.getTimerCount(),
      heapBytes: await liveHeapBytes(),
    };
  }

  await launch();
  await phone.conditions.chooseRefrigerant(REFRIGERANT);
  const noon = await halfDay(lengthMs / 2, FAULT_KINDS);
  const survivable = FAULT_KINDS.filter((kind) => kind !== "kill");
  const night = await halfDay(lengthMs, survivable);
  await technician.stop(phone);
  await noteOpenCampaigns();

  return { phone, noon, night, journal: journal.close() };
}
