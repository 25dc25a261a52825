import type { TextStyle } from "react-native";

export const SPACE = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };
export const RADIUS = { field: 18, tile: 20, card: 22, sheet: 34, pill: 999 };

/** The least size of anything that a gloved finger has to hit. */
export const TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 54;
export const TAB_BAR_HEIGHT = 66;
/** From this width on, screens use two columns. */
export const TABLET_WIDTH = 700;
/** Forms, sheets and bars grow no wider. */
export const READABLE_WIDTH = 620;

/** A family for each weight: Android drops a custom font when a weight is set on it. */
export const FONTS = {
  display: "BricolageGrotesque-Bold",
  regular: "Geist-Regular",
  semibold: "Geist-SemiBold",
};

function display(fontSize: number) {
  const lineHeight = Math.ceil(fontSize * 1.15);
  return { fontFamily: FONTS.display, fontSize, lineHeight, letterSpacing: -0.025 * fontSize };
}

function text(fontFamily: string, fontSize: number) {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.35) };
}

/** Digits of equal width, so that a changing value does not jitter. */
const TABULAR: Pick<TextStyle, "fontVariant"> = { fontVariant: ["tabular-nums"] };

export const TEXT_STYLES = {
  heroNumeral: { ...display(44), ...TABULAR },
  numeral: { ...display(32), ...TABULAR },
  title: display(24),
  heading: display(21),
  strong: text(FONTS.semibold, 15),
  figure: { ...text(FONTS.regular, 14), ...TABULAR },
  body: text(FONTS.regular, 15),
  label: text(FONTS.semibold, 13),
  small: text(FONTS.regular, 13),
  badge: text(FONTS.semibold, 12),
  caption: { ...text(FONTS.semibold, 12), letterSpacing: 0.5, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
