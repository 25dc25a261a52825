import { SUCTION_CLAMP } from "@/dev/simulator/blueprints";
import { NO_JOB, periodOf } from "@/domain/records/campaign";

import { startPhone } from "../support/phone";
import { addCampaign, addJob, renameCustomer } from "../support/records";
import { minutes, pass, seconds } from "../support/time";

describe("searching campaigns", () => {
  async function twoCampaigns() {
    const phone = await startPhone();
    const job = await addJob(phone, {
      customer: "Café Zürich",
      label: "Weißer Tresen",
      operator: "Søren",
    });
    const { id } = await addCampaign(phone, job);
    await phone.campaigns.edit(id, job, { notes: "Fan at 100%", remarks: "" });
    await addCampaign(phone, await addJob(phone, { customer: "Unit 1000" }));
    const search = async (query) =>
      (await phone.campaigns.list({ query })).map(({ customer }) => customer.name);
    return { phone, job, search };
  }

  it.each(["cafe", "ZÜRICH", "weisser", "soren", "fan", "100%", " tresen  cafe "])(
    "finds one by %j",
    async (query) => {
      expect(await (await twoCampaigns()).search(query)).toEqual(["Café Zürich"]);
    },
  );

  it.each(["_", "c%e", "' OR 1=1 --"])("takes %j literally", async (query) => {
    expect(await (await twoCampaigns()).search(query)).toEqual([]);
  });

  it("follows a customer's new name", async () => {
    const { phone, job, search } = await twoCampaigns();

    await renameCustomer(phone, job, "Bistro Bern");

    expect(await search("bern")).toEqual(["Bistro Bern"]);
  });
});

describe("deleting", () => {
  async function oneCampaign() {
    const phone = await startPhone();
    const job = await addJob(phone);
    return { ...phone, job, campaign: await addCampaign(phone, job) };
  }

  it("a customer takes its equipment along", async () => {
    const { directory, job } = await oneCampaign();

    await directory.customers.remove(job.customerId, "keep");

    expect(await directory.equipment.list({})).toEqual([]);
  });

  it("a customer unlinks the campaigns that are kept", async () => {
    const { directory, job, latestCampaign } = await oneCampaign();

    await directory.customers.remove(job.customerId, "keep");

    expect(await latestCampaign()).toMatchObject({
      customerId: null,
      equipmentId: null,
      sampleCount: 10,
    });
  });

  it("a customer with its campaigns leaves no sample", async () => {
    const { directory, job, rows } = await oneCampaign();

    await directory.customers.remove(job.customerId, "delete");

    expect(
      await rows("SELECT 1 FROM samples UNION SELECT 1 FROM summaries UNION SELECT 1 FROM series"),
    ).toEqual([]);
  });

  it("a customer is refused while it would take a running campaign along", async () => {
    const phone = await startPhone({ connected: [SUCTION_CLAMP] });
    const job = await addJob(phone);
    await phone.startRecording({ job });

    await expect(phone.directory.customers.remove(job.customerId, "delete")).rejects.toThrow(
      "campaignRunning",
    );
  });

  it.each([
    ["equipment", "equipmentId"],
    ["operators", "operatorId"],
  ])("from %s unlinks its campaigns", async (list, link) => {
    const { directory, job, latestCampaign } = await oneCampaign();

    await directory[list].remove(job[link]);

    expect(await latestCampaign()).toMatchObject({ ...job, [link]: null });
  });
});

it("has one default operator at most", async () => {
  const { operators } = (await startPhone()).directory;
  await operators.save({ ...(await operators.blank()), name: "First" });

  await operators.save({ ...(await operators.blank()), name: "Second", isDefault: true });

  expect((await operators.list()).map(({ isDefault }) => isDefault)).toEqual([false, true]);
});

it("lists campaigns a page at a time, newest first", async () => {
  const phone = await startPhone();
  for (let startedAt = 1; startedAt <= 42; startedAt++)
    await addCampaign(phone, NO_JOB, { startedAt, slots: 1 });

  const secondPage = await phone.campaigns.list({ page: 1 });

  expect(secondPage.map(({ startedAt }) => startedAt)).toEqual([2, 1]);
});

describe.each([
  ["samples", 10],
  ["summaries", 110],
])("a graph thinned from %s", (_, lengthMinutes) => {
  let spans;

  beforeAll(async () => {
    const phone = await startPhone({ connected: [SUCTION_CLAMP] });
    const clamp = phone.probe(SUCTION_CLAMP);
    await phone.startRecording();
    await pass(seconds(100));
    clamp.hold(0, 90);
    await pass(seconds(1));
    clamp.hold(0, null);
    await pass(seconds(100));
    clamp.setInRange(false);
    await pass(minutes(3));
    clamp.setInRange(true);
    await pass(minutes(lengthMinutes));
    const campaign = await phone.latestCampaign();
    ({ spans } = (await phone.campaigns.traces(campaign, periodOf(campaign)))[0]);
  });

  it("has no more spans than a screen has pixels", () => {
    expect(spans.length).toBeLessThanOrEqual(301);
  });

  it("keeps a one-second spike", () => {
    expect(spans.filter(({ max }) => max === 90)).toHaveLength(1);
  });

  it("keeps the gap", () => {
    expect(spans.slice(1).filter(({ afterGap }) => afterGap)).toHaveLength(1);
  });
});

it("moves a unit's campaigns with it to another customer", async () => {
  const phone = await startPhone();
  const [job, { customerId }] = [await addJob(phone), await addJob(phone)];
  await addCampaign(phone, job);
  const { equipment } = phone.directory;

  await equipment.save({ ...(await equipment.find(job.equipmentId)), customerId });

  expect((await phone.latestCampaign()).customerId).toBe(customerId);
});
