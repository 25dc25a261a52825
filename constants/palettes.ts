export const LIGHT = {
  isDark: false,
  page: "#F4F4F6",
  card: "#FFFFFF",
  /** Sheets, the tab bar and round buttons. */
  floating: "#FFFFFF",
  control: "#F0F0F3",
  track: "#E4E4E9",
  grip: "#D2D2DA",
  outline: "#0A0A0C14",
  fieldOutline: "#85858F",
  scrim: "#0A0A0C73",
  shadow: "#0A0A0C29",

  text: "#0A0A0C",
  quietText: "#4A4A54",

  /** Blue, because red means alarm. */
  accent: "#7CC4FF",
  onAccent: "#0A0A0C",
  good: "#04594E",
  caution: "#6B4500",
  danger: "#9E1F10",
  onDanger: "#FFFFFF",
  info: "#1A4A92",
  /** What stands behind text of each tone. */
  tints: { good: "#0B8F7E1F", caution: "#FBBF2433", danger: "#E0442F1F", info: "#2F6FCB1F" },

  /** The first two are low side and high side. */
  lines: ["#1A4A92", "#C93670", "#04705F", "#A06A00", "#5B47E0", "#4A4A54"],
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  isDark: true,
  page: "#0A0A0C",
  card: "#141418",
  floating: "#18181E",
  control: "#1F1F26",
  track: "#2B2B34",
  grip: "#3A3A44",
  outline: "#FFFFFF14",
  fieldOutline: "#6E6E7A",
  scrim: "#00000099",
  shadow: "#000000B3",

  text: "#F4F4F6",
  quietText: "#A9A9B3",

  accent: "#7CC4FF",
  onAccent: "#0A0A0C",
  good: "#5EEAD4",
  caution: "#FBBF24",
  danger: "#FF6B57",
  onDanger: "#0A0A0C",
  info: "#9EC5FF",
  tints: { good: "#5EEAD41F", caution: "#FBBF241F", danger: "#FF6B571F", info: "#9EC5FF1F" },

  lines: ["#7CC4FF", "#FF8FB8", "#5EEAD4", "#FFC145", "#A99BFF", "#C9C9D1"],
};

export type Tone = keyof Palette["tints"];

/** The colours that text and icons may take. */
export type Ink = Tone | "text" | "quietText" | "page" | "onAccent" | "onDanger";

/** A colour at 12 %, for the unfilled part of a bar or a dial. */
export function faint(colour: string): string {
  return `${colour}1F`;
}
