import { z } from "zod";

import {
  CAPABILITIES,
  type Capability,
  type ChannelDescription,
  INSTRUMENT_KINDS,
  type InstrumentKind,
} from "@/domain/instruments/instrument";
import { type Parameter, PARAMETER_ROLES } from "@/domain/instruments/parameter";
import { POSITIONS_BY_QUANTITY } from "@/domain/measurement/position";
import { CHANNEL_QUANTITIES } from "@/domain/measurement/quantity";
import { parseJson } from "@/utils/json";

import { decodeText } from "./gatt";

export interface Description {
  kind: InstrumentKind;
  capabilities: Capability[];
  channels: ChannelDescription[];
  parameters: Parameter[];
}

const byte = z.int().min(0).max(255);
const label = z.string().trim().min(1).max(40);

const channel = z
  .object({
    index: byte,
    label,
    quantity: z.enum(CHANNEL_QUANTITIES),
    min: z.number(),
    max: z.number(),
    position: z.string().nullish(),
  })
  .refine(({ min, max }) => min < max)
  .transform(({ min, max, position, ...rest }) => ({
    ...rest,
    rangeMin: min,
    rangeMax: max,
    position: POSITIONS_BY_QUANTITY[rest.quantity].find((known) => known === position) ?? null,
  }));

const anyParameter = z.object({
  id: byte,
  label,
  role: z.enum(PARAMETER_ROLES).nullable().catch(null),
});

const parameter = z.discriminatedUnion("type", [
  anyParameter.extend({ type: z.literal("choice"), choices: z.array(label).min(1) }),
  anyParameter.extend({ type: z.literal("switch") }),
  anyParameter.extend({
    type: z.literal("number"),
    min: z.number(),
    max: z.number(),
    decimals: z.int().min(0).max(4).default(0),
    unit: z.string().max(12).default(""),
  }),
]);

/** A list without the entries of a sort that only a later version of the app will know. */
function knownEntries<Entry extends z.ZodType>(
  field: string,
  sorts: readonly unknown[],
  entry: Entry,
) {
  return z
    .array(z.record(z.string(), z.unknown()))
    .default([])
    .transform((entries): unknown => entries.filter((item) => sorts.includes(item[field])))
    .pipe(z.array(entry));
}

function areDistinct(numbers: number[]): boolean {
  return new Set(numbers).size === numbers.length;
}

const description = z
  .object({
    kind: z.string().pipe(z.enum(INSTRUMENT_KINDS).catch("other")),
    capabilities: z
      .array(z.string())
      .default([])
      .transform((names) => CAPABILITIES.filter((known) => names.includes(known))),
    channels: knownEntries("quantity", CHANNEL_QUANTITIES, channel),
    parameters: knownEntries("type", ["choice", "switch", "number"], parameter),
  })
  .refine(({ channels }) => areDistinct(channels.map(({ index }) => index)))
  .refine(({ parameters }) => areDistinct(parameters.map(({ id }) => id)));

/** Null if the bytes are not a description. */
export function decodeDescription(bytes: Uint8Array): Description | null {
  return description.safeParse(parseJson(decodeText(bytes))).data ?? null;
}
