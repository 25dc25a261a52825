import fs from "node:fs";

import Sqlite from "better-sqlite3";

import { MANIFOLD, VACUUM_PROBE } from "@/dev/simulator/blueprints";

import { unreliableDisk } from "../support/disk";
import { channelId, startPhone } from "../support/phone";
import { addCampaign, addCertificate, addJob, renameCustomer } from "../support/records";
import { pass, seconds } from "../support/time";

const ignoreProgress = () => {};

async function everyRow({ rows }) {
  const tables = (await rows("SELECT name FROM sqlite_schema WHERE type = 'table'")).flat();
  const entries = await Promise.all(
    tables.map(async (table) => [table, (await rows(`SELECT * FROM ${table}`)).sort()]),
  );
  return Object.fromEntries(entries);
}

async function exportFrom({ backup, observed }) {
  await backup.exportAndShare(ignoreProgress);
  return observed.sharedPaths.at(-1);
}

function inspect({ backup, observed }, file) {
  observed.pathToPick = file;
  return backup.pickAndInspect();
}

async function importInto(phone, file, preference = "phone") {
  await phone.backup.merge(await inspect(phone, file), preference, ignoreProgress);
  return phone;
}

/** It has a row in every table, a guided check among them. */
async function backedUpPhone() {
  const phone = await startPhone({ connected: [MANIFOLD, VACUUM_PROBE] });
  await phone.settings.update({ companyName: "Polar Service", lockFailCount: 2 });
  await phone.thresholds.set(phone.channel(MANIFOLD), { low: null, high: 5, enabled: true });
  const job = await addJob(phone);
  const criteria = { holdSeconds: 60, limitMicrons: 500 };
  await phone.checks.start(
    { kind: "evacuation", criteria, vacuumChannelId: channelId(VACUUM_PROBE) },
    job,
  );
  phone.checks.beginHold();
  await pass(seconds(65));
  await addCertificate(phone, (await phone.latestCampaign()).id);
  return { ...phone, job, file: await exportFrom(phone) };
}

async function phoneInUse(options?) {
  const phone = await startPhone(options);
  const campaign = await addCampaign(phone, await addJob(phone, { customer: "Own customer" }));
  await addCertificate(phone, campaign.id);
  await addCertificate(phone, campaign.id);
  return { ...phone, campaign };
}

describe("importing onto a fresh install", () => {
  it("is tried with a row in every table", async () => {
    expect(Object.values(await everyRow(await backedUpPhone()))).not.toContainEqual([]);
  });

  it("gives the same rows in every table", async () => {
    const old = await backedUpPhone();

    const fresh = await importInto(await startPhone(), old.file);

    expect(await everyRow(fresh)).toEqual(await everyRow(old));
  });

  it("carries a check with its verdict", async () => {
    const { file } = await backedUpPhone();

    const { latestCampaign } = await importInto(await startPhone(), file);

    expect((await latestCampaign()).check).toMatchObject({
      kind: "evacuation",
      outcome: { verdict: "pass" },
    });
  });

  it("brings the settings, but not the lock counters", async () => {
    const { file } = await backedUpPhone();
    const fresh = await startPhone();

    await fresh.backup.adoptSettings(await inspect(fresh, file));

    expect(fresh.settings.store.getState()).toMatchObject({
      companyName: "Polar Service",
      lockFailCount: 0,
    });
  });
});

describe("importing onto a phone in use", () => {
  it("loses no sample on either side", async () => {
    const [other, phone] = [await backedUpPhone(), await phoneInUse()];
    const samplesOn = ({ rows }) =>
      rows("SELECT id, at, series, value FROM samples JOIN campaigns ON key = campaign_key");
    const both = [...(await samplesOn(phone)), ...(await samplesOn(other))];

    await importInto(phone, other.file);

    expect((await samplesOn(phone)).sort()).toEqual(both.sort());
  });

  it.each(["phone", "backup"])(
    "changes nothing the second time, preferring the %s",
    async (preference) => {
      const { file } = await backedUpPhone();
      const phone = await importInto(await phoneInUse(), file, preference);
      const before = await everyRow(phone);

      await importInto(phone, file, preference);

      expect(await everyRow(phone)).toEqual(before);
    },
  );

  it("says which certificate numbers both phones have issued", async () => {
    const { file } = await backedUpPhone();

    expect((await inspect(await phoneInUse(), file)).sharedNumbers).toEqual(["2027-0001"]);
  });

  it.each(["lower", "higher"])(
    "keeps every certificate and counts on above both, when the backup's counter is %s",
    async (side) => {
      const phones = [await backedUpPhone(), await phoneInUse()];
      const [from, onto] = side === "lower" ? phones : phones.reverse();
      await importInto(onto, await exportFrom(from));

      await addCertificate(onto, (await onto.latestCampaign()).id);

      expect((await onto.rows("SELECT number FROM certificates ORDER BY 1")).flat()).toEqual([
        "2027-0001",
        "2027-0001",
        "2027-0002",
        "2027-0003",
      ]);
    },
  );

  it("leaves one default operator", async () => {
    const { file } = await backedUpPhone();

    const { rows } = await importInto(await phoneInUse(), file);

    expect(await rows("SELECT count(*) FROM operators WHERE is_default")).toEqual([[1]]);
  });

  it("changes nothing when it fails halfway", async () => {
    const { file } = await backedUpPhone();
    const disk = unreliableDisk();
    const phone = await phoneInUse({ prepare: disk.prepare });
    const before = await everyRow(phone);

    disk.fillUp(/INTO main."summaries"/);
    await expect(importInto(phone, file)).rejects.toThrow();

    expect(await everyRow(phone)).toEqual(before);
  });

  it("waits until no recording runs", async () => {
    const phone = await backedUpPhone();

    await phone.startRecording();

    await expect(inspect(phone, phone.file)).rejects.toThrow("importWhileRecording");
  });
});

describe("a record that differs", () => {
  async function renamedSinceBackup() {
    const phone = await backedUpPhone();
    await renameCustomer(phone, phone.job, "Renamed");
    return phone;
  }

  it("is counted", async () => {
    const phone = await renamedSinceBackup();

    expect((await inspect(phone, phone.file)).tallies[0]).toEqual({
      table: "customers",
      added: 0,
      same: 0,
      different: 1,
    });
  });

  it.each([
    ["phone", "Renamed"],
    ["backup", "Harbour Bakery"],
  ])("is the %s's when that is preferred", async (preference, name) => {
    const phone = await renamedSinceBackup();

    await importInto(phone, phone.file, preference);

    expect(await phone.rows("SELECT name FROM customers")).toEqual([[name]]);
  });
});

it.each(["keep", "delete"])(
  "undoes deleting a customer, after the choice to %s campaigns",
  async (campaigns) => {
    const phone = await backedUpPhone();
    const links = () =>
      phone.rows(
        `SELECT customer_id, campaigns.equipment_id, campaign_id, certificates.equipment_id FROM campaigns, certificates`,
      );
    const before = await links();
    await phone.directory.customers.remove(phone.job.customerId, campaigns);

    await importInto(phone, phone.file);

    expect(await links()).toEqual(before);
  },
);

it("never shortens a campaign to what a backup caught of it while it ran", async () => {
  const phone = await startPhone({ connected: [MANIFOLD] });
  await phone.startRecording();
  const file = await exportFrom(phone);
  await pass(seconds(10));
  await phone.recorder.stop();
  const before = await everyRow(phone);

  await importInto(phone, file, "backup");

  expect(await everyRow(phone)).toEqual(before);
});

it("checks for free space before exporting", async () => {
  const phone = await startPhone({ prepare: ({ ports }) => (ports.files.freeBytes = () => 1000) });

  await expect(exportFrom(phone)).rejects.toThrow("storageFull");
});

const rewrite = (statement) => (file) => new Sqlite(file).exec(statement).close();
const cutBy = (bytes) => (file) => fs.truncateSync(file, fs.statSync(file).size - bytes);

it.each([
  ["an empty file", "backupEmpty", (file) => fs.truncateSync(file)],
  ["a file without its last pages", "backupDamaged", cutBy(20_000)],
  ["a file without its last byte", "backupDamaged", cutBy(1)],
  ["a text file", "backupForeign", (file) => fs.writeFileSync(file, "Time,Value\n".repeat(50))],
  ["another app's database", "backupForeign", rewrite("PRAGMA application_id = 7")],
  ["a later format", "newerFormat", rewrite("PRAGMA user_version = 99")],
])("refuses %s as %s", async (_, problem, spoil) => {
  const phone = await backedUpPhone();

  spoil(phone.file);

  await expect(inspect(phone, phone.file)).rejects.toThrow(problem);
});
