import fs from "node:fs";
import path from "node:path";

import { readMigrationFiles } from "drizzle-orm/migrator";

import statements from "@/database/migrations/statements.json";

import { AMERICAN, GERMAN, startPhone } from "../support/phone";

const startWithFile = (name, text) =>
  startPhone({ prepare: ({ folder }) => fs.writeFileSync(path.join(folder, name), text) });
const settingsOf = ({ settings }) => settings.store.getState();

describe("settings", () => {
  it.each([
    [AMERICAN, { language: "en", unitSystem: "imperial", pressureUnit: "psi" }],
    [GERMAN, { language: "de", unitSystem: "metric", pressureUnit: "bar" }],
    [{ ...GERMAN, languageCodes: ["it", "fr"] }, { language: "fr" }],
    [{ ...GERMAN, languageCodes: ["it"] }, { language: "en" }],
  ])("start from the locale %j", async (locale, expected) => {
    expect(settingsOf(await startPhone({ locale }))).toMatchObject(expected);
  });

  it("survive a restart", async () => {
    const phone = await startPhone();

    await phone.settings.update({ vacuumUnit: "Pa" });

    expect(settingsOf(await phone.restart()).vacuumUnit).toBe("Pa");
  });

  it.each(["{oops", "null", "[]", ""])(
    "fall back to their first values when stored as %j",
    async (text) => {
      expect(settingsOf(await startWithFile("sightglass.settings", text))).toEqual(
        settingsOf(await startPhone()),
      );
    },
  );

  it("lose only the field that cannot be read", async () => {
    const phone = await startWithFile(
      "sightglass.settings",
      '{"companyName":"Polar","language":7}',
    );

    expect(settingsOf(phone)).toMatchObject({ companyName: "Polar", language: "en" });
  });
});

describe("the database", () => {
  it("is left alone when it cannot be opened", async () => {
    const { folder } = await startWithFile("sightglass.db", "not a database at all");

    expect(fs.readFileSync(path.join(folder, "sightglass.db"), "utf8")).toBe(
      "not a database at all",
    );
  });

  it("is refused when a later version wrote it", async () => {
    const phone = await startPhone();

    await phone.rows("PRAGMA user_version = 99");

    expect((await phone.restart()).launcher.store.getState()).toEqual({
      stage: "failed",
      problem: "newerFormat",
    });
  });

  it("is migrated by the same statements as its SQL files hold", () => {
    const files = readMigrationFiles({ migrationsFolder: "database/migrations" });

    expect(statements).toEqual(files.map(({ sql }) => sql.map((statement) => statement.trim())));
  });

  it("keeps its two large tables WITHOUT ROWID", async () => {
    const { rows } = await startPhone();

    expect(await rows("SELECT name FROM pragma_table_list WHERE wr ORDER BY 1")).toEqual([
      ["samples"],
      ["summaries"],
    ]);
  });
});
