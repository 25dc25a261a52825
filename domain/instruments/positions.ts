import { type Position, POSITIONS_BY_QUANTITY } from "@/domain/measurement/position";
import type { ChannelQuantity } from "@/domain/measurement/quantity";
import { extent } from "@/utils/statistics";

import type { Channel } from "./instrument";

export function channelAt(
  channels: Channel[],
  quantity: ChannelQuantity,
  position: Position,
): Channel | undefined {
  return channels.find((channel) => channel.quantity === quantity && channel.position === position);
}

/**
 * Leaves each position with at most one channel of each quantity: the user's latest choice. Where
 * instruments merely report the same one, none gets it, since their order would only be a guess.
 */
export function settleRivalPositions(channels: Channel[]): Channel[] {
  return channels.map((channel) => {
    const { quantity, position, positionChosenAt } = channel;
    const rivals = channels.filter(
      (other) => other !== channel && other.quantity === quantity && other.position === position,
    );
    const latestRival = extent(rivals.map((rival) => rival.positionChosenAt ?? 0)).max;
    if (position === null || (positionChosenAt ?? 0) > latestRival) return channel;

    // Choosing its rival has answered for a mere report too, so that tile does not ask.
    const isOverruled = positionChosenAt === null && latestRival > 0;
    return { ...channel, position: null, positionChosenAt: isOverruled ? latestRival : null };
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

type Placing = Pick<Channel, "position" | "positionChosenAt">;

/** A channel that loses its position takes the other's old one or, failing that, asks for one. */
function displace(channels: Channel[], holder: Channel, { position, positionChosenAt }: Placing) {
  const partner = psychrometerPartner(channels, holder);
  const fits = position !== null && (!partner || couldBeInAir(position));
  const placing = fits
    ? { position, positionChosenAt }
    : { position: null, positionChosenAt: null };
  return { [holder.id]: placing, ...(partner && { [partner.id]: placing }) };
}

/** The changes, by channel id. Taking a held position swaps; a psychrometer's halves move together. */
export function changesToPlace(
  channels: Channel[],
  channel: Channel,
  placing: Placing,
): Record<string, Placing> {
  const { position } = placing;
  const partner = couldBeInAir(position) ? psychrometerPartner(channels, channel) : undefined;
  const changes: Record<string, Placing> = {};
  for (const mover of partner ? [channel, partner] : [channel]) {
    const holder = position && channelAt(channels, mover.quantity, position);
    if (holder && holder !== mover) {
      Object.assign(changes, displace(channels, holder, { ...placing, position: mover.position }));
    }
    changes[mover.id] = placing;
  }
  return changes;
}
