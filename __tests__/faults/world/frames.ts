import { frameBytes } from "@/dev/simulator/wire";

/** Every value is drawn afresh, so one stored in the wrong slot or series cannot pass. */
const USUAL_VALUES = {
  pressure: [0, 40],
  temperature: [-10, 45],
  humidity: [10, 95],
  vacuum: [200, 2000],
};

export function soundFrame({ index, quantity }, dice) {
  const value = dice.between(...USUAL_VALUES[quantity]);
  return frameBytes(index, quantity, value, { alarm: dice.chance(0.002) });
}

export function garbageFrame(channel, dice) {
  const { index, quantity, min, max } = channel;
  const sound = soundFrame(channel, dice);
  const noise = (length) => Array.from({ length }, () => dice.whole(0, 255));
  const flippedByte = dice.whole(0, 6);

  return dice.pick([
    sound.slice(0, dice.whole(0, 6)),
    Uint8Array.of(...sound, ...noise(13)),
    Uint8Array.from(noise(dice.whole(1, 20))),
    sound.map((byte, place) => (place === flippedByte ? byte ^ (1 << dice.whole(0, 7)) : byte)),
    frameBytes(index + 16, quantity, 20),
    frameBytes(index, quantity === "pressure" ? "temperature" : "pressure", 20),
    frameBytes(index, quantity, dice.pick([NaN, Infinity, -Infinity])),
    frameBytes(index, quantity, dice.pick([min - 1, min, max, max + 1])),
    frameBytes(index, quantity, 20, { sensorFault: true }),
  ]);
}
