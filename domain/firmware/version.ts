/** Three numbers without leading zeros, so that each version has one spelling. */
export const VERSION_PATTERN = /^(0|[1-9]\d{0,8})(\.(0|[1-9]\d{0,8})){2}$/;

function numbersOf(version: string): number[] {
  return (version.match(/\d+/g) ?? []).map(Number);
}

/** Negative when `a` is older. Compares numbers, so 1.10.0 is newer than 1.9.0. */
export function orderOfVersions(a: string, b: string): number {
  const [first, second] = [numbersOf(a), numbersOf(b)];
  const differences = [0, 1, 2].map((part) => (first[part] ?? 0) - (second[part] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}

export function newestOf<Item extends { version: string }>(items: Item[]): Item | undefined {
  return [...items].sort((a, b) => orderOfVersions(a.version, b.version)).at(-1);
}
