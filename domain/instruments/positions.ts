import { type Position, POSITIONS_BY_QUANTITY } from "@/domain/measurement/position";
import type { ChannelQuantity } from "@/domain/measurement/quantity";

import type { Channel } from "./instrument";

export function channelAt(
  channels: Channel[],
  quantity: ChannelQuantity,
  position: Position,
): Channel | undefined {
  return channels.find((channel) => channel.quantity === quantity && channel.position === position);
}

/**
 * Leaves each position with one channel of each quantity. The user's latest choice wins over an
 * older one and over an instrument's own report. The others lose it, so their tiles ask.
 */
export function settleRivalPositions(channels: Channel[]): Channel[] {
  const latestChoiceFirst = [...channels].sort(
    (a, b) => (b.positionChosenAt ?? 0) - (a.positionChosenAt ?? 0),
  );
  return channels.map((channel) => {
    if (channel.position === null) return channel;
    const holder = channelAt(latestChoiceFirst, channel.quantity, channel.position);
    return holder === channel ? channel : { ...channel, position: null, positionChosenAt: null };
  });
}

function couldBeInAir(position: Position | null): boolean {
  return position === null || POSITIONS_BY_QUANTITY.humidity.includes(position);
}

/** The other half of a psychrometer: one temperature and one humidity sensor in the same air. */
function psychrometerPartner<Item extends Channel>(channels: Item[], channel: Item) {
  const airSensors = channels.filter(
    ({ instrumentId, quantity }) =>
      instrumentId === channel.instrumentId && ["temperature", "humidity"].includes(quantity),
  );
  if (airSensors.length !== 2 || !airSensors.includes(channel)) return undefined;
  return airSensors.find((sensor) => sensor.quantity !== channel.quantity);
}

/** The temperature of the air whose humidity this channel reads. */
export function airTemperatureFor(channels: Channel[], humidity: Channel): Channel | undefined {
  const partner = psychrometerPartner(channels, humidity);
  if (partner && couldBeInAir(partner.position)) return partner;
  return humidity.position ? channelAt(channels, "temperature", humidity.position) : undefined;
}

/** The sensors to ask about. A psychrometer is asked once, for its temperature and its humidity. */
export function unplacedSensors<Item extends Channel>(channels: Item[]): Item[][] {
  const unplaced = channels.filter(
    ({ quantity, position, positionChosenAt }) =>
      position === null && positionChosenAt === null && POSITIONS_BY_QUANTITY[quantity].length > 0,
  );
  return unplaced.flatMap((channel) => {
    const partner = psychrometerPartner(channels, channel);
    if (!partner || !unplaced.includes(partner)) return [[channel]];
    return channel.quantity === "humidity" ? [[partner, channel]] : [];
  });
}

export interface PositionMove {
  channel: Channel;
  position: Position | null;
}

/** Taking a held position swaps the two channels. A psychrometer's halves move together. */
export function movesToPlace(
  channels: Channel[],
  channel: Channel,
  position: Position | null,
): PositionMove[] {
  const partner = couldBeInAir(position) ? psychrometerPartner(channels, channel) : undefined;
  const movers = partner ? [channel, partner] : [channel];
  return movers.flatMap((mover) => {
    const holder = position ? channelAt(channels, mover.quantity, position) : undefined;
    const move = { channel: mover, position };
    if (!holder || holder === mover) return [move];
    return [move, { channel: holder, position: mover.position }];
  });
}
