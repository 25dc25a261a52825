import { minutes, seconds } from "../../support/time";
import { CHANNELS } from "../kit";
import { calculatedValues } from "./physics";

const QUANTITY_CODES = { pressure: 1, temperature: 2, vacuum: 3, humidity: 4 };
const SENSOR_FAULT_BIT = 0b10;

/** Null for a frame that is to be dropped. */
function decode(instrumentId, bytes) {
  const channel = CHANNELS.find(({ key }) => key === `${instrumentId}/${bytes[0]}`);
  if (bytes.length < 7 || !channel || QUANTITY_CODES[channel.quantity] !== bytes[1]) return null;
  // A float32 carries seven digits.
  const value = Number(Buffer.from(bytes).readFloatLE(2).toPrecision(7));
  const isAlive = Number.isFinite(value) && (bytes[6] & SENSOR_FAULT_BIT) === 0;
  const isUsable = isAlive && value >= channel.min && value <= channel.max;
  return { channel, value, isAlive, isUsable };
}

/** What one run of the app has been told, judged by the written rules and by none of its code. */
export function createReadings() {
  const latest = new Map();
  let vacuumReadings = [];
  let lastCutShortAt = -Infinity;

  function forget(key, at) {
    const reading = latest.get(key);
    if (reading?.isAlive) lastCutShortAt = Math.max(lastCutShortAt, Math.min(at, reading.until));
    latest.delete(key);
  }

  return {
    /** Returns whether the frame counts. */
    hear({ at, id, bytes }) {
      const reading = decode(id, bytes);
      if (!reading) return false;
      const { key, quantity, instrument } = reading.channel;
      forget(key, at);
      latest.set(key, { ...reading, until: at + Math.max(3 * instrument.samplingMs, seconds(5)) });
      if (quantity === "vacuum" && reading.isUsable) {
        vacuumReadings = vacuumReadings.filter((earlier) => at - earlier.at <= minutes(5));
        vacuumReadings.push({ at, value: reading.value });
      }
      return true;
    },

    loseLink({ at, id }) {
      for (const { key, instrument } of CHANNELS) if (instrument.id === id) forget(key, at);
    },

    /** By series key. */
    valuesAt(at) {
      const fresh = new Map();
      latest.forEach(({ isUsable, until, value }, key) => {
        if (isUsable && at < until) fresh.set(key, value);
      });
      if (fresh.size === 0) return fresh;
      return new Map([...fresh, ...calculatedValues(fresh, vacuumReadings)]);
    },

    /** From when every channel is lost, unless another frame comes. */
    allLostAt() {
      let lostAt = lastCutShortAt;
      for (const { isAlive, until } of latest.values())
        if (isAlive && until > lostAt) lostAt = until;
      return lostAt;
    },
  };
}
