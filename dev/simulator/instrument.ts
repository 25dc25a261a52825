import { type BleConnection, BleFailure } from "@/ports/bleTransport";
import { type Characteristic, CHARACTERISTICS } from "@/protocol/gatt";
import { pause } from "@/utils/pause";

import type { Blueprint } from "./blueprints";
import { createGattServer } from "./gattServer";
import { createMemory, type Fault, samplingIntervalMs, type SensorMemory } from "./memory";
import type { Plant } from "./plant";
import { frameBytes, PAYLOAD_BYTES } from "./wire";

const REBOOT_DELAY_MS = 200;
const REBOOT_MS = 3000;

interface OpenLink {
  listeners: Map<string, (bytes: Uint8Array) => void>;
  onDropped: () => void;
}

function isInAlarm({ threshold: { enabled, low, high } }: SensorMemory, value: number): boolean {
  const sent = Math.fround(value);
  return enabled && (sent < (low ?? -Infinity) || sent > (high ?? Infinity));
}

/** One instrument, speaking the profile byte for byte. `chunkMs` is the air time of a firmware write. */
export function createInstrument(blueprint: Blueprint, plant: Plant, chunkMs: number) {
  const memory = createMemory(blueprint);
  const server = createGattServer(blueprint, memory, { notify, reboot, dropLink });
  let link: OpenLink | null = null;
  let isInRange = true;
  let isRebooting = false;
  let samplingTimer: ReturnType<typeof setTimeout> | undefined;

  function notify({ uuid }: Characteristic, bytes: Uint8Array): void {
    link?.listeners.get(uuid)?.(bytes);
  }

  function sensor(channelIndex: number): SensorMemory {
    const found = memory.sensors[channelIndex];
    if (!found) throw new Error(`${blueprint.model} has no channel ${channelIndex}`);
    return found;
  }

  function sendReadings(): void {
    blueprint.channels.forEach(({ quantity, reads }, index) => {
      const state = sensor(index);
      state.lastValue = (state.heldValue ?? plant.read(reads)) - state.zeroOffset;
      const flags = { alarm: isInAlarm(state, state.lastValue), sensorFault: state.isFaulty };
      notify(CHARACTERISTICS.readings, frameBytes(index, quantity, state.lastValue, flags));
    });
  }

  function keepSampling(): void {
    samplingTimer = setTimeout(
      () => {
        keepSampling();
        if (!memory.faults.has("silent")) sendReadings();
      },
      samplingIntervalMs(blueprint, memory),
    );
  }

  function closeLink(): void {
    clearTimeout(samplingTimer);
    link = null;
  }

  function dropLink(): void {
    const dropped = link;
    closeLink();
    dropped?.onDropped();
  }

  function reboot(): void {
    isRebooting = true;
    setTimeout(dropLink, REBOOT_DELAY_MS);
    setTimeout(() => (isRebooting = false), REBOOT_MS);
  }

  function accept(onDropped: () => void): BleConnection {
    const opened: OpenLink = { listeners: new Map(), onDropped };
    link = opened;
    keepSampling();

    async function overTheAir<Result>(operation: () => Result, airMs = 0): Promise<Result> {
      if (airMs > 0) await pause(airMs);
      if (link !== opened) throw new BleFailure("disconnected");
      return operation();
    }

    return {
      maxPayloadBytes: PAYLOAD_BYTES,
      readRssi: () => overTheAir(() => memory.rssi),
      read: (characteristic) => overTheAir(() => server.read(characteristic)),
      write(characteristic, bytes) {
        const airMs = characteristic === CHARACTERISTICS.firmwareData ? chunkMs : 0;
        return overTheAir(() => server.write(characteristic, bytes), airMs);
      },
      subscribe: ({ uuid }, listener) => void opened.listeners.set(uuid, listener),
      disconnect: () => overTheAir(closeLink).catch(() => undefined),
    };
  }

  return {
    blueprint,
    bleId: `simulated-${blueprint.model}-${blueprint.serial}`,
    memory,
    /** Null lets the channel follow the plant again. */
    hold: (channelIndex: number, value: number | null) =>
      void (sensor(channelIndex).heldValue = value),
    setSensorFault: (channelIndex: number, isFaulty: boolean) =>
      void (sensor(channelIndex).isFaulty = isFaulty),
    setBattery: (percent: number) => void (memory.batteryPercent = percent),
    setLocked: (isLocked: boolean) => void (memory.isLocked = isLocked),
    setFault(fault: Fault, isOn = true): void {
      if (isOn) memory.faults.add(fault);
      else memory.faults.delete(fault);
    },
    accept,
    dropLink,
    sendReadings,
    sendRawFrame: (bytes: Uint8Array) => notify(CHARACTERISTICS.readings, bytes),
    isLinked: () => link !== null,
    isAdvertising: () => isInRange && !isRebooting && link === null,
    isInRange: () => isInRange,
    setInRange(inRange: boolean): void {
      isInRange = inRange;
      if (!inRange) dropLink();
    },
  };
}

export type SimulatedInstrument = ReturnType<typeof createInstrument>;
