import { MINUTE_MS, SECOND_MS } from "./time";

export const TIMEOUTS_MS = {
  /** Before a scan admits that it has found nothing. */
  scan: 15 * SECOND_MS,
  /** One attempt to connect. An absent instrument holds up the others for this long. */
  connect: 8 * SECOND_MS,
  /** The rest after an attempt that failed at once. */
  retryPause: 500,
  /** How long a dropped link is retried while nothing is being recorded. */
  reconnect: 30 * SECOND_MS,
  /** How long an instrument may take to come back with new firmware. */
  reboot: 90 * SECOND_MS,
  /** One read, write or command. */
  command: 5 * SECOND_MS,
  /** Commands that send the description, or erase or check firmware. */
  slowCommand: 30 * SECOND_MS,
  /** The least time for which a reading stays fresh. */
  freshness: 5 * SECOND_MS,
  /** How long a value must stay inside its thresholds before a new crossing counts. */
  alarmRearm: 3 * SECOND_MS,
  lockBlock: 60 * SECOND_MS,
  /** How long a recording waits with every channel lost. */
  allChannelsLost: 5 * MINUTE_MS,
  /** How long the firmware feed may go without progress. */
  feed: 15 * SECOND_MS,
  signatureCapture: 5 * SECOND_MS,
};
