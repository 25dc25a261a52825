import { seededRandom } from "@/dev/simulator/random";

export function createDice(seed) {
  const random = seededRandom(seed);
  const between = (least, most) => least + random() * (most - least);
  const whole = (least, most) => Math.floor(between(least, most + 1));

  return {
    between,
    whole,
    chance: (probability) => random() < probability,
    pick: (items) => items[whole(0, items.length - 1)],
    /** A whole number, as likely to be seconds as hours. */
    anyScale: (least, most) => Math.round(least * (most / least) ** random()),
    shuffle: (items) =>
      items
        .map((item) => ({ item, rank: random() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
  };
}
