import path from "node:path";

import { parse as parseCsv } from "csv-parse/sync";
import { SaxesParser } from "saxes";

import { CLAMP, LOW_SIDE_PROBE, SUCTION_CLAMP } from "@/dev/simulator/blueprints";
import { NO_JOB, periodOf } from "@/domain/records/campaign";

import { unreliableDisk } from "../support/disk";
import { AMERICAN, GERMAN, startPhone, unwatched } from "../support/phone";
import { addCampaign, addJob } from "../support/records";
import { pass, seconds } from "../support/time";

const AWKWARD = { customer: "O'Neil & <Sons>", label: "=1+1" };

/** The elements in document order. It throws on anything that is not well-formed. */
function parseXml(text) {
  const elements = [];
  const parser = new SaxesParser();
  parser.on("opentag", ({ name, attributes }) => elements.push({ ...attributes, name, text: "" }));
  parser.on("text", (content) => elements.length > 0 && (elements.at(-1).text += content.trim()));
  parser.write(text).close();
  return elements;
}

async function exported(phone, campaignId, type) {
  await phone.reports.exportAndShare(campaignId, type, unwatched());
  return phone.sharedText();
}

/** Half a minute of a gauge and a clamp, with the clamp away in the middle. */
async function recordWithGap(locale?) {
  const phone = await startPhone({ connected: [LOW_SIDE_PROBE, SUCTION_CLAMP], locale });
  await phone.conditions.chooseRefrigerant("R-410A");
  const id = await phone.startRecording({ job: await addJob(phone) });
  for (const inRange of [true, false, true]) {
    phone.probe(SUCTION_CLAMP).setInRange(inRange);
    await pass(seconds(10));
  }
  await phone.recorder.stop();
  return { ...phone, as: (type) => exported(phone, id, type) };
}

async function storedInAmericanUnits({ rows }) {
  const fahrenheit = (celsius) => celsius * 1.8 + 32;
  const converters = [(bar) => bar * 14.503774, fahrenheit, fahrenheit, (kelvin) => kelvin * 1.8];
  const samples = await rows("SELECT at / 1000, series, value FROM samples ORDER BY at, series");
  return samples.map(([second, series, value]) => [
    second,
    series,
    expect.closeTo(converters[series](value), 2),
  ]);
}

describe("a CSV", () => {
  it("equals the stored samples in the user's units", async () => {
    const phone = await recordWithGap(AMERICAN);

    const rows = parseCsv(await phone.as("csv"), { bom: true, from: 2 });

    const samples = rows.flatMap(([time, ...cells]) =>
      cells.flatMap((cell, series) =>
        cell ? [[Date.parse(time) / 1000, series, Number(cell)]] : [],
      ),
    );
    expect(samples).toEqual(await storedInAmericanUnits(phone));
  });

  it("starts with a byte-order mark and a header with units", async () => {
    const [header] = (await (await recordWithGap()).as("csv")).split("\r\n");

    expect(header).toBe(
      '\uFEFF"Time","Low side (bar)","Suction line (°C)","Evaporating (°C)","Superheat (K)"',
    );
  });

  it("has empty cells for a gap", async () => {
    const rows = parseCsv(await (await recordWithGap()).as("csv"), { bom: true, columns: true });

    expect(rows[15]).toMatchObject({
      Time: "2027-01-07T09:10:16+01:00",
      "Suction line (°C)": "",
      "Superheat (K)": "",
    });
  });

  it("has decimal commas and semicolons where the region does", async () => {
    const [, row] = (await (await recordWithGap(GERMAN)).as("csv")).split("\r\n");

    expect(row).toMatch(/^[\dT:+-]+(;\d+,\d+){4}$/);
  });

  it("lets no instrument's label start a formula", async () => {
    const twins = ["1", "2"].map((serial) => ({
      ...CLAMP,
      serial,
      channels: [{ ...CLAMP.channels[0], label: '=1+1,"x' }],
    }));
    const phone = await startPhone({ connected: twins });

    const [header] = parseCsv(await exported(phone, await phone.record(0), "csv"), { bom: true });

    expect(header[1]).toBe('Temperature · =1+1,"x 1 (°C)');
  });

  it("changes its offset with summer time", async () => {
    const phone = await startPhone();
    const { id } = await addCampaign(phone, NO_JOB, {
      startedAt: Date.parse("2027-03-28T00:59:59Z"),
      slots: 2,
    });

    const rows = parseCsv(await exported(phone, id, "csv"), { bom: true, from: 2 });

    expect(rows.map(([time]) => time)).toEqual([
      "2027-03-28T01:59:59+01:00",
      "2027-03-28T03:00:00+02:00",
    ]);
  });
});

describe("an XML file", () => {
  it("equals the stored samples in the user's units", async () => {
    const phone = await recordWithGap(AMERICAN);

    const elements = parseXml(await phone.as("xml"));

    const secondOf = (index) =>
      Date.parse(elements.slice(0, index).findLast(({ time }) => time).time) / 1000;
    const samples = elements.flatMap(({ name, series, text }, index) =>
      name === "value" ? [[secondOf(index), Number(series), Number(text)]] : [],
    );
    expect(samples).toEqual(await storedInAmericanUnits(phone));
  });

  it("keeps markup in a name as text, and drops control characters", async () => {
    const phone = await startPhone();
    const { id } = await addCampaign(
      phone,
      await addJob(phone, { customer: `${AWKWARD.customer}\u0007` }),
    );

    const elements = parseXml(await exported(phone, id, "xml"));

    expect(elements.find(({ name }) => name === "name").text).toBe(AWKWARD.customer);
  });
});

describe("an export", () => {
  it.each(["pdf", "csv", "xml"])("as %s is named after its job and day", async (type) => {
    const phone = await recordWithGap();

    await phone.as(type);

    expect(path.basename(phone.observed.sharedPaths[0])).toBe(
      `harbour-bakery-rooftop-unit-2-2027-01-07.${type}`,
    );
  });

  it.each(["pdf", "csv", "xml"])("as %s works for a campaign without a sample", async (type) => {
    const phone = await startPhone({
      connected: [CLAMP],
      prepare: ({ simulator }) => simulator.instrument(CLAMP).setFault("silent"),
    });

    expect(await exported(phone, await phone.record(seconds(2)), type)).not.toMatch(
      /NaN|undefined|null/,
    );
  });

  it("never overwrites a file that was just shared", async () => {
    const phone = await recordWithGap();

    await phone.as("csv");
    await phone.as("csv");

    expect(phone.ports.files.namesIn("exports")).toHaveLength(2);
  });

  it("as a report tells the equipment's refrigerant from the one calculated for", async () => {
    const phone = await startPhone();
    const { id } = await addCampaign(phone, await addJob(phone, { refrigerant: "R-32" }));

    expect(await exported(phone, id, "pdf")).toContain(
      "<dt>Refrigerant</dt><dd>R-32</dd><dt>Calculated for</dt><dd>R-410A</dd>",
    );
  });

  it("as a report keeps markup in a name as text", async () => {
    const phone = await startPhone();
    const { id } = await addCampaign(phone, await addJob(phone, AWKWARD));

    expect(await exported(phone, id, "pdf")).toContain("O&#39;Neil &#38; &#60;Sons&#62;");
  });

  it("leaves no file when cancelled", async () => {
    const phone = await startPhone();
    const { id } = await addCampaign(phone, NO_JOB, { slots: 3000 });
    const cancelling = new AbortController();

    await phone.reports.exportAndShare(id, "csv", {
      signal: cancelling.signal,
      onProgress: () => cancelling.abort(),
    });

    expect([...phone.ports.files.namesIn("exports"), ...phone.observed.sharedPaths]).toEqual([]);
  });

  it("leaves no file when it fails", async () => {
    const disk = unreliableDisk();
    const phone = await startPhone({ prepare: disk.prepare });
    const { id } = await addCampaign(phone);

    disk.fillUp(/FROM samples/);
    await expect(exported(phone, id, "xml")).rejects.toThrow();

    expect(phone.ports.files.namesIn("exports")).toEqual([]);
  });
});

describe("a campaign of 24 hours at 1 s", () => {
  const disk = unreliableDisk();
  let phone;
  let id;

  beforeAll(async () => {
    phone = await startPhone({ prepare: disk.prepare });
    ({ id } = await addCampaign(phone, NO_JOB, { blueprints: [CLAMP], slots: 86_400 }));
  }, 600_000);

  it("opens without being loaded whole", async () => {
    const campaign = await phone.campaigns.open(id);
    await phone.campaigns.traces(campaign, periodOf(campaign));

    expect(disk.mostRows()).toBeLessThan(400);
  });

  it.each(["csv", "xml"])("is exported as %s without being loaded whole", async (type) => {
    await exported(phone, id, type);

    expect(disk.mostRows()).toBeLessThanOrEqual(10_000);
  });

  it("is exported with every row once", async () => {
    const lines = (await exported(phone, id, "csv")).trim().split("\r\n");

    expect([lines.length, new Set(lines).size]).toEqual([86_401, 86_401]);
  });
});
