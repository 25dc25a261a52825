/** What a sensor measures, held in bar gauge, °C, microns absolute and % RH. */
export const CHANNEL_QUANTITIES = ["pressure", "temperature", "vacuum", "humidity"] as const;
export type ChannelQuantity = (typeof CHANNEL_QUANTITIES)[number];

/** What can be graphed and recorded. Differences are in kelvin, rates in microns a minute. */
export type SeriesQuantity = ChannelQuantity | "temperatureDifference" | "vacuumRate";

/** Everything that has a unit. Mass is in kilograms, altitude in metres. */
export type Quantity = SeriesQuantity | "mass" | "altitude";
