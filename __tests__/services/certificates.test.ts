import { startPhone } from "../support/phone";
import {
  addCampaign,
  addCertificate,
  addJob,
  certificateRequest,
  renameCustomer,
} from "../support/records";

async function phoneWithCampaign() {
  const phone = await startPhone();
  const job = await addJob(phone, { refrigerant: "R-410A", chargeKg: 4.2 });
  const campaign = await addCampaign(phone, job);

  async function printed({ id }) {
    await phone.certificates.share(id);
    return phone.sharedText();
  }
  return {
    ...phone,
    job,
    campaign,
    printed,
    issue: (details?) => addCertificate(phone, campaign.id, details),
  };
}

describe("certificate numbers", () => {
  it("start again at local midnight on New Year's Day", async () => {
    const { issue } = await phoneWithCampaign();
    await issue();

    jest.setSystemTime(new Date("2027-12-31T23:59:59+01:00"));
    const last = await issue();
    jest.setSystemTime(new Date("2028-01-01T00:00:00+01:00"));
    const first = await issue();

    expect([last.number, first.number]).toEqual(["2027-0002", "2028-0001"]);
  });

  it("are not reused after the newest is deleted", async () => {
    const { issue, certificates } = await phoneWithCampaign();

    await certificates.remove((await issue()).id);

    expect((await issue()).number).toBe("2027-0002");
  });

  it("are not spent on a certificate without a signature", async () => {
    const { issue } = await phoneWithCampaign();

    await expect(issue({ signaturePng: "" })).rejects.toThrow("signatureEmpty");

    expect((await issue()).number).toBe("2027-0001");
  });
});

describe("a certificate", () => {
  it("is issued once for a request that is sent twice", async () => {
    const phone = await phoneWithCampaign();
    const request = certificateRequest(phone, phone.campaign.id);

    await Promise.all([phone.certificates.issue(request), phone.certificates.issue(request)]);

    expect(await phone.certificates.list({})).toHaveLength(1);
  });

  it("can be shared under its number after a failed print", async () => {
    const { issue, printed, ports } = await phoneWithCampaign();
    const certificate = await issue();
    jest.spyOn(ports.printer, "printToPdf").mockRejectedValueOnce(new Error("No print service"));

    await expect(printed(certificate)).rejects.toThrow("printFailed");

    expect(await printed(certificate)).toContain("No. 2027-0001");
  });

  it.each([
    ["its customer is renamed", (phone) => renameCustomer(phone, phone.job, "Another name")],
    [
      "its customer and campaign are deleted",
      ({ directory, job }) => directory.customers.remove(job.customerId, "delete"),
    ],
    [
      "the settings change",
      ({ settings }) =>
        settings.update({ language: "de", unitSystem: "imperial", companyName: "Other" }),
    ],
  ])("prints the same after %s", async (_, change) => {
    const phone = await phoneWithCampaign();
    const certificate = await phone.issue();
    const before = await phone.printed(certificate);

    await change(phone);

    expect(await phone.printed(certificate)).toBe(before);
  });

  it.each([
    ["Certification no.", "F-0042"],
    ["Safety class", "A1"],
    ["Charge", "4.2 kg"],
    ["CO₂ equivalent", "8.77 t"],
    ["Added", "0.35 kg"],
    ["Recovered", "0 kg"],
  ])("prints %s as %s", async (label, value) => {
    const { issue, printed } = await phoneWithCampaign();

    expect(await printed(await issue({ addedKg: 0.35, recoveredKg: 0 }))).toContain(
      `<dt>${label}</dt><dd>${value}</dd>`,
    );
  });

  it("refers to no file or address", async () => {
    const { issue, printed } = await phoneWithCampaign();

    const html = await printed(await issue({ remarks: '<img src="file:///x">' }));

    expect(html).not.toMatch(/(src|href)="(?!data:)|url\(/);
  });
});
