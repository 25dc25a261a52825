import { DARK, LIGHT } from "@/constants/palettes";

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The colour seen through these layers, the lowest first. */
function flatten(...layers) {
  return layers
    .map(channelsOf)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

/** As WCAG 2 defines it. */
function contrast(ink, ...ground) {
  const [light, dark] = [flatten(ink), flatten(...ground)]
    .map((colour) =>
      colour.map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4)),
    )
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

const TONES = ["good", "caution", "danger", "info"];
const INKS = ["text", "quietText", ...TONES];
const GROUNDS = ["page", "card", "floating", "control"];
const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

it("measures black on white as 21", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.entries({ light: LIGHT, dark: DARK }))("in the %s palette", (_, palette) => {
  const SOLID_PAIRS = [
    ...pairs(INKS, GROUNDS),
    ["onAccent", "accent"],
    ["onDanger", "danger"],
    ["page", "text"],
  ];

  it.each(SOLID_PAIRS)("%s text on %s reaches 4.5", (ink, ground) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(pairs(TONES, GROUNDS))("a %s badge on %s reaches 4.5", (tone, ground) => {
    expect(contrast(palette[tone], palette[ground], palette.tints[tone])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it.each(TONES)("quiet text on a %s banner reaches 4.5", (tone) => {
    expect(
      contrast(palette.quietText, palette.floating, palette.tints[tone]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(INKS)("%s text at the centre of the page's glow reaches 4.5", (ink) => {
    expect(contrast(palette[ink], palette.page, `${palette.accent}38`)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([palette.fieldOutline, ...palette.lines])(
    "a line in %s on a card reaches 3",
    (colour) => {
      expect(contrast(colour, palette.card)).toBeGreaterThanOrEqual(3);
    },
  );
});
