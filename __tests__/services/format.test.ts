import fc from "fast-check";

import { BRITISH } from "@/dev/node/phone";
import { IMPERIAL, METRIC } from "@/domain/units/units";
import { fieldRules } from "@/services/forms/fieldRules";
import { fileName } from "@/services/reports/fileName";
import { duration, stopwatch } from "@/services/wording/dates";
import { createFormat } from "@/services/wording/format";

import { AMERICAN, GERMAN } from "../support/phone";
import { START } from "../support/time";

const english = createFormat({ language: "en", ...METRIC }, BRITISH);
const american = createFormat({ language: "en", ...IMPERIAL }, AMERICAN);
const german = createFormat({ language: "de", ...METRIC }, GERMAN);

describe("a value", () => {
  it("shows 10 K of superheat as 18 °F", () => {
    expect(american.valueWithUnit("temperatureDifference", 10)).toBe("18.0 °F");
  });

  it("takes the language's decimal mark and a true minus sign", () => {
    expect(german.valueWithUnit("temperature", -25.5)).toBe("−25,5 °C");
  });

  it("is never minus zero", () => {
    expect(english.value("temperature", -0.01)).toBe("0.0");
  });

  it("is a dash when unknown", () => {
    expect(english.valueWithUnit("pressure", null)).toBe("—");
  });
});

describe("a time", () => {
  it("on an axis names each new day", () => {
    const ticks = ["2027-01-07T12:00+01:00", "2027-01-08T00:00+01:00"].map(Date.parse);

    expect(english.timeLabels(ticks)).toEqual(["12:00", "8 Jan"]);
  });

  it.each([
    ["7 Jan 2027, 09:10", english],
    ["Jan 7, 2027, 9:10 AM", american],
    ["7. Jan. 2027, 09:10", german],
  ])("is written as %s", (text, format) => {
    expect(format.dateTime(START)).toBe(text);
  });

  it.each([
    [192, "3:12", "3 min 12 s"],
    [94_200, "26:10:00", "26 h 10 min"],
    [0, "0:00", "0 s"],
  ])("of %d seconds reads %s or %s", (count, ...texts) => {
    expect([stopwatch(count), duration(count)]).toEqual(texts);
  });
});

describe("a quantity's field", () => {
  const read = (format, quantity, typed, current?) => {
    const { data, error } = fieldRules(format)
      .optionalQuantity(quantity, { min: 0, max: 25_000 }, current)
      .safeParse(typed);
    return error ? error.issues[0].message : data;
  };

  it("stores what is typed in the user's unit", () => {
    expect(read(american, "mass", "10")).toBeCloseTo(4.5359, 4);
  });

  it("leaves an untouched value exactly as it was", () => {
    expect(read(american, "mass", american.setting("mass", 4.2), 4.2)).toBe(4.2);
  });

  it("asks for plain digits in place of 1,000 microns", () => {
    expect(read(english, "vacuum", "1,000")).toContain("Type plain digits (1000)");
  });

  it.each([
    ["1.275", english],
    ["1,275", german],
  ])("takes a nameplate's %s kg at its word", (typed, format) => {
    expect(read(format, "mass", typed)).toBe(1.275);
  });

  it("does not read 30,000 microns as 30", () => {
    expect(read(english, "vacuum", "30,000")).toContain("could mean thousands");
  });

  it("trusts the keypad's decimal mark, whatever the language", () => {
    const englishOnGermanPhone = createFormat({ language: "en", ...METRIC }, GERMAN);

    expect(read(englishOnGermanPhone, "mass", "1,275")).toBe(1.275);
  });

  it("names its range", () => {
    expect(read(english, "vacuum", "30000")).toBe("Must be between 0 and 25000 microns");
  });
});

describe("a file's name", () => {
  it("is made of the customer, the equipment and the day", () => {
    expect(fileName(["Café Zürich", "O'Neil #2"], START, "pdf")).toBe(
      "cafe-zurich-oneil-2-2027-01-07.pdf",
    );
  });

  it("holds only safe characters, whatever was typed", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", maxLength: 200 }), (name) => {
        expect(fileName([name, "../.."], START, "csv")).toMatch(/^[a-z0-9][a-z0-9-]{0,100}\.csv$/);
      }),
    );
  });
});
