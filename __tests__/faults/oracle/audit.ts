import { seconds } from "../../support/time";
import { CHANNELS } from "../kit";
import { expectedCampaigns } from "./replay";

const { abs, floor, max, min } = Math;
const CHANNEL_KEYS = new Set(CHANNELS.map(({ key }) => key));
/** For calculated values. A channel's value must be exact. */
const TOLERANCE = 0.001;
const SLOTS_PER_SUMMARY = 60;

async function readCampaign(phone, id) {
  const [[key, status, startedAt, endedAt, sampleCount]] = await phone.rows(
    `SELECT key, status, started_at, ended_at, sample_count FROM campaigns WHERE id = '${id}'`,
  );
  const own = `WHERE campaign_key = ${key}`;
  const keys = new Map(await phone.rows(`SELECT number, key FROM series ${own}`));
  const rows = await phone.rows(`SELECT at, series, value FROM samples ${own} ORDER BY at`);
  const samples = rows.map(([at, series, value]) => ({ at, series, key: keys.get(series), value }));
  const summaries = await phone.rows(
    `SELECT block_start, series, first_at, last_at, min, max, sum, count FROM summaries ${own}`,
  );
  return { key, status, startedAt, endedAt, sampleCount, samples, summaries };
}

function wrongValues({ slots }, samples, tolerance) {
  const expectedOf = ({ at, key }) => slots.get(at)?.get(key);
  return samples
    .filter((sample) => !(abs(sample.value - expectedOf(sample)) <= tolerance))
    .map((sample) => ({ ...sample, expected: expectedOf(sample) }));
}

function neverSent(expected, { samples }) {
  const measured = samples.filter(({ key }) => CHANNEL_KEYS.has(key));
  return wrongValues(expected, measured, 0);
}

function miscalculated(expected, { samples }) {
  const calculated = samples.filter(({ key }) => !CHANNEL_KEYS.has(key));
  return wrongValues(expected, calculated, TOLERANCE);
}

/** The series keys that are stored at each time, after `slotOf` has rounded it. */
function keysBySlot(samples, slotOf = (at) => at) {
  const slots = new Map();
  for (const { at, key } of samples) {
    const slot = slotOf(at);
    if (!slots.has(slot)) slots.set(slot, []);
    slots.get(slot).push(key);
  }
  return slots;
}

const startOfSpan = (at, from, spanMs) => from + floor((at - from) / spanMs) * spanMs;

/** The table's key would allow a second series for one channel, or a second time in one slot. */
function storedTwice({ startedAt, intervalSeconds }, { samples }) {
  const slots = keysBySlot(samples, (at) => startOfSpan(at, startedAt, seconds(intervalSeconds)));
  return [...slots].flatMap(([at, keys]) =>
    keys.filter((key, place) => keys.indexOf(key) < place).map((key) => ({ at, key })),
  );
}

/** Even a slot that a kill may take is stored whole or not at all. */
function missing({ slots, owedUntil }, { samples }) {
  const stored = keysBySlot(samples);
  return [...slots]
    .filter(([at]) => at <= owedUntil || stored.has(at))
    .flatMap(([at, values]) =>
      [...values.keys()]
        .filter((key) => !stored.get(at)?.includes(key))
        .map((key) => ({ at, key })),
    );
}

function wrongSummaries({ startedAt, intervalSeconds }, { samples, summaries }) {
  const blockMs = SLOTS_PER_SUMMARY * seconds(intervalSeconds);
  const blocks = new Map();
  for (const sample of samples) {
    const name = `${startOfSpan(sample.at, startedAt, blockMs)}/${sample.series}`;
    if (!blocks.has(name)) blocks.set(name, []);
    blocks.get(name).push(sample);
  }
  const rows = new Map(summaries.map(([start, series, ...rest]) => [`${start}/${series}`, rest]));

  return [...new Set([...blocks.keys(), ...rows.keys()])].flatMap((name) => {
    const [block, stored] = [blocks.get(name), rows.get(name)];
    if (!block || !stored) return [{ name, stored }];
    const values = block.map(({ value }) => value);
    const sum = values.reduce((total, value) => total + value);
    const times = [block[0].at, block.at(-1).at];
    const expected = [...times, min(...values), max(...values), sum, values.length];
    const agrees = expected.every((figure, place) => abs(figure - stored[place]) < 1e-6);
    return agrees ? [] : [{ name, stored, expected }];
  });
}

function wrongCounts(_expected, { samples, sampleCount }) {
  const expected = keysBySlot(samples).size;
  return sampleCount === expected ? [] : [{ sampleCount, expected }];
}

const STATUS_BY_ENDING = {
  stopped: "completed",
  timeUp: "completed",
  lost: "interrupted",
  killed: "interrupted",
};

function wrongEndings(expected, { status, startedAt, endedAt, samples }) {
  const { ending, endsInLongLoss } = expected;
  // While timers are paused, a tap on Stop may be the first thing to notice a long loss.
  const hasRightStatus =
    status === STATUS_BY_ENDING[ending] || (status === "interrupted" && endsInLongLoss);
  const lastSampleAt = samples.at(-1)?.at ?? expected.startedAt;
  const expectedEnd = status === "completed" ? expected.endedAt : lastSampleAt;
  const isRight = hasRightStatus && startedAt === expected.startedAt && endedAt === expectedEnd;
  return isRight ? [] : [{ ending, status, startedAt, endedAt, expectedEnd }];
}

const CHECKS = {
  neverSent,
  miscalculated,
  storedTwice,
  missing,
  wrongSummaries,
  wrongCounts,
  wrongEndings,
};
const MOST_EXAMPLES = 5;

/** Holds the database against the journal, and keeps the first few examples of each fault. */
export async function audit(phone, journal) {
  const found = Object.fromEntries(Object.keys(CHECKS).map((name) => [name, []]));
  const endings = new Set();
  const seriesKeys = new Set();

  for (const expected of expectedCampaigns(journal)) {
    const stored = await readCampaign(phone, expected.id);
    endings.add(expected.ending);
    for (const { key } of stored.samples) seriesKeys.add(key);
    for (const [name, check] of Object.entries(CHECKS)) {
      const examples = check(expected, stored).slice(0, MOST_EXAMPLES - found[name].length);
      found[name].push(...examples.map((example) => ({ campaign: stored.key, ...example })));
    }
  }
  return { ...found, endings: [...endings], seriesCount: seriesKeys.size };
}
