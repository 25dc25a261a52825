import { act, fireEvent, screen } from "@testing-library/react-native";

import { MANIFOLD } from "@/dev/simulator/blueprints";

import {
  answer,
  choose,
  issueCertificate,
  openApp,
  openTab,
  press,
  settle,
  show,
  sign,
  startRecording,
  type,
  wait,
} from "../support/app";
import { unreliableDisk } from "../support/disk";
import { AMERICAN, startPhone } from "../support/phone";
import { addCampaign, addJob } from "../support/records";
import { seconds } from "../support/time";

async function openWithRecords(tab, options?) {
  const phone = await startPhone(options);
  await addCampaign(phone, await addJob(phone, { refrigerant: "R-32" }), { slots: 91 });
  await show(phone);
  await openTab(tab);
  return phone;
}

describe("the directory", () => {
  async function addCustomer(name, options?) {
    const phone = await openApp(options);
    await openTab("Directory");
    await press("Add customer");
    await type("Name", name);
    return phone;
  }

  it.each([
    ["Café Zürich", "Café Zürich"],
    ["  ", "Required"],
    ["x".repeat(81), "At most 80 characters"],
  ])("answers saving the name %j with %j", async (name, text) => {
    await addCustomer(name);

    await press("Save");

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("asks before a changed form is left", async () => {
    const { observed } = await addCustomer("Unsaved");

    await press("Back");

    expect(observed.openDialog.title).toBe("Discard changes?");
  });

  it("keeps what was typed when saving fails", async () => {
    const disk = unreliableDisk();
    await addCustomer("Precious", { prepare: disk.prepare });

    disk.fillUp();
    await press("Save");

    expect(screen.getByDisplayValue("Precious")).toBeOnTheScreen();
  });

  it.each([
    ["Keep campaigns", 1],
    ["Delete campaigns too", 0],
  ])("deletes a customer, and after %j has %d campaigns", async (button, count) => {
    const phone = await openWithRecords("Directory");
    await press("Harbour Bakery");

    await press("Delete");
    await answer(phone, button);

    expect(await phone.rows("SELECT count(*) FROM campaigns")).toEqual([[count]]);
  });

  it("leads from a customer through its equipment to a campaign", async () => {
    await openWithRecords("Directory");

    await press("Harbour Bakery");
    await press("Rooftop unit 2");

    expect(screen.getByRole("button", { name: "Completed" })).toBeOnTheScreen();
  });

  it("stores a charge typed in pounds as kilograms", async () => {
    const { rows } = await openWithRecords("Directory", { locale: AMERICAN });
    await choose("Equipment");
    await press("Rooftop unit 2");
    await press("Edit");

    await type("Charge", "10");
    await press("Save");

    expect(await rows("SELECT round(charge_kg, 3) FROM equipment")).toEqual([[4.536]]);
  });

  it("deletes an operator from a changed form with one question", async () => {
    const phone = await openWithRecords("Directory");
    await choose("Operators");
    await press("Test Operator");
    await type("Name", "Changed");

    await press("Delete");
    await answer(phone, "Delete");

    expect(screen.getByText("No operators yet")).toBeOnTheScreen();
  });
});

describe("starting a recording", () => {
  async function openSheet() {
    const phone = await openWithRecords("Live", { connected: [MANIFOLD] });
    await press("Start recording");
    return phone;
  }

  async function addByName(picker, name) {
    await press(`${picker}, Choose…`);
    await type("Search or add a name", name);
    await press(`Add “${name}”`);
  }

  it("adds a customer and a unit without losing the other choices", async () => {
    const { latestCampaign } = await openSheet();
    await type("Interval", "30");

    await addByName("Customer", "New Dairy");
    await addByName("Equipment", "Cold room");
    await press("Start");

    expect(await latestCampaign()).toMatchObject({
      intervalSeconds: 30,
      customer: { name: "New Dairy" },
      equipment: { label: "Cold room" },
      operator: { name: "Test Operator" },
    });
  });

  it("offers the chosen equipment's refrigerant", async () => {
    await openSheet();

    await press("Same as last time");

    expect(screen.getByRole("button", { name: "Use R-32" })).toBeOnTheScreen();
  });

  it.each([
    ["Interval", "0", /1 and 600 s/],
    ["Interval", "601", /1 and 600 s/],
    ["Interval", "1,5", /whole number/],
    ["Duration", "43201", /30 days/],
  ])("refuses an %s of %s", async (field, typed, message) => {
    await openSheet();

    await type(field, typed);
    await press("Start");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe("a running recording", () => {
  it.each(["Instruments", "Live", "Campaigns", "Directory", "Settings"])(
    "is one tap away from %s",
    async (tab) => {
      await openApp({ connected: [MANIFOLD] });
      await startRecording();
      await press("Back");
      await openTab(tab);

      fireEvent.press(screen.getByHintText("Opens the running recording"));
      await settle();

      expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
    },
  );

  it("says so when the disk is full", async () => {
    const disk = unreliableDisk();
    await openApp({ connected: [MANIFOLD], prepare: disk.prepare });
    await startRecording();

    disk.fillUp();
    await wait(seconds(6));

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe("a campaign", () => {
  async function openCampaign() {
    const phone = await openWithRecords("Campaigns");
    await press("Rooftop unit 2");
    return phone;
  }

  it("zooms into a third of its time", async () => {
    await openCampaign();

    await press("Zoom in");

    expect(screen.getByText("30 s")).toBeOnTheScreen();
  });

  it("is found by a note added afterwards", async () => {
    const phone = await openCampaign();
    await act(() => addCampaign(phone));
    await press("Edit job and notes");
    await type("Notes", "Filter-drier replaced");
    await press("Save");
    await press("Back");

    await type("Search campaigns", "DRIER");

    expect(screen.getByRole("button", { name: "Completed" })).toHaveTextContent(/Rooftop unit 2/);
  });

  it("is gone from the list once deleted", async () => {
    const phone = await openCampaign();

    await press("Delete");
    await answer(phone, "Delete");

    expect(screen.getByText(/^No campaigns yet/)).toBeOnTheScreen();
  });

  async function openSignatureSheet() {
    const phone = await openCampaign();
    await press("Generate certificate");
    await choose("Observations");
    await press("Sign");
    return phone;
  }

  it("gets no certificate without a signature", async () => {
    await openSignatureSheet();

    await press("Issue certificate");

    expect(screen.getByText("Sign before issuing the certificate")).toBeOnTheScreen();
  });

  it("gets one certificate from a double tap", async () => {
    const { certificates } = await openSignatureSheet();
    await sign();
    const button = screen.getByRole("button", { name: "Issue certificate" });

    fireEvent.press(button);
    await wait(50);
    fireEvent.press(button);
    await settle();

    expect(await certificates.list({})).toHaveLength(1);
  });

  it("shows its certificate although the sheet was closed while that was being issued", async () => {
    await openSignatureSheet();
    await sign();

    fireEvent.press(screen.getByRole("button", { name: "Issue certificate" }));
    await wait(20);
    await press("Close");

    expect(screen.getByText("Certificate 2027-0001")).toBeOnTheScreen();
  });

  it("has its certificate shared again from the list of all", async () => {
    const { observed } = await openCampaign();
    await issueCertificate();
    await press("Back");
    await press("Back");

    await choose("Certificates");
    await press("2027-0001");
    await press("Share PDF");

    expect(observed.sharedPaths).toEqual(
      Array(2).fill(expect.stringMatching(/rooftop-unit-2-2027-0001\.pdf$/)),
    );
  });
});
