export interface InkPoint {
  x: number;
  y: number;
}

/** One touch, from landing to lifting. */
export type InkLine = InkPoint[];

/** A curve through the midpoints, which hides the corners of a finger's sparse samples. A tap is a dot. */
export function inkPath(line: InkLine): string {
  const steps = line.map(({ x, y }, index) => {
    const next = line[index + 1];
    const step = next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`;
    return index === 0 ? `M${x} ${y}${step}` : step;
  });
  return steps.join("");
}

/** Dots alone are a brushed screen, not a signature. */
export function isSigned(lines: InkLine[]): boolean {
  return lines.some((line) => line.length > 1);
}
