export type TypedNumber =
  | { kind: "number"; value: number }
  | { kind: "empty" }
  | { kind: "notANumber" }
  /** "1,000" is a thousand to some and one to others. */
  | { kind: "ambiguous" };

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_POSSIBLE_THOUSANDS_MARK = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_BY_SPACES = /^[+-]?[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d*)?$/;
const GROUPED_BY_COMMAS = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINTS = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function withoutThousandsMarks(text: string): string {
  if (PLAIN_NUMBER.test(text)) return text;
  if (GROUPED_BY_SPACES.test(text)) return text.replace(/[\s'’]/g, "");
  if (GROUPED_BY_COMMAS.test(text)) return text.replace(/,/g, "");
  if (GROUPED_BY_POINTS.test(text)) return text.replace(/\./g, "");
  return text;
}

/**
 * Reads a number as people type it: comma or point, any minus sign, spaces around it.
 * `largest` is the greatest size that the field can hold. It settles "1,250": in a field that
 * ends at 60 bar, the comma can only be a decimal mark.
 */
export function parseTypedNumber(typed: string, largest = Infinity): TypedNumber {
  const text = typed.trim().replace(/^[-−–—]\s*/, "-");
  if (text === "") return { kind: "empty" };

  if (ONE_POSSIBLE_THOUSANDS_MARK.test(text)) {
    const asThousands = Number(text.replace(/[.,]/, ""));
    if (Math.abs(asThousands) <= largest) return { kind: "ambiguous" };
  }

  const plain = withoutThousandsMarks(text);
  const value = Number(plain.replace(",", "."));
  if (!PLAIN_NUMBER.test(plain) || !Number.isFinite(value)) return { kind: "notANumber" };
  return { kind: "number", value };
}
