import { de } from "@/locales/de";
import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { fr } from "@/locales/fr";
import { createTranslator } from "@/locales/translator";

function placeholdersOf(entry) {
  if (typeof entry === "string") return (entry.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(entry).map(([key, value]) => [key, placeholdersOf(value)]),
  );
}

it.each(Object.entries({ de, es, fr }))(
  "%s fills in the same values as English",
  (_, catalogue) => {
    expect(placeholdersOf(catalogue)).toEqual(placeholdersOf(en));
  },
);

it.each([
  ["en", "0 channels"],
  ["fr", "0 voie"],
])("%s follows its own plural rules", (language, text) => {
  expect(createTranslator(language)("live.channels", { count: 0 })).toBe(text);
});

it("leaves a name as it was typed, whatever it holds", () => {
  const name = "O'Neil & <Sons> $t(common.save) {{name}} $&";

  expect(createTranslator("en")("common.addNamed", { name })).toBe(`Add “${name}”`);
});
