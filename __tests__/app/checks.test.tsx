import { act, screen } from "@testing-library/react-native";

import { MANIFOLD, VACUUM_PROBE } from "@/dev/simulator/blueprints";
import { NAMEPLATE_SUBCOOLING_K } from "@/dev/simulator/scenarios";

import { answer, choose, openTab, press, settle, show, sign, type, wait } from "../support/app";
import { startPhone } from "../support/phone";
import { addJob } from "../support/records";
import { seconds } from "../support/time";

async function openLive() {
  const phone = await startPhone({ connected: [MANIFOLD, VACUUM_PROBE] });
  await addJob(phone, {
    meteringDevice: "expansionValve",
    nameplateSubcoolingK: NAMEPLATE_SUBCOOLING_K,
  });
  await show(phone);
  await openTab("Live");
  return phone;
}

async function setUp({ simulator }, kind, scenario) {
  simulator.plant.play(scenario);
  await press("Checks");
  await press(kind);
  await press("Customer, Choose…");
  await choose("Harbour Bakery");
  await press("Equipment, Choose…");
  await choose("Rooftop unit 2");
}

async function beginHold(phone, kind, scenario) {
  await setUp(phone, kind, scenario);
  await type("Hold time", "2");
  await press("Start");
  await wait(seconds(30));
  await press(kind === "Evacuation" ? "Pump isolated" : "Start hold");
}

async function runHold(phone, kind, scenario) {
  await beginHold(phone, kind, scenario);
  await wait(seconds(122));
  await settle();
}

async function saveCharge() {
  await press("Start");
  await wait(seconds(181));
  await press("Save verdict");
}

describe("a scenario", () => {
  it.each([
    ["Tight but cooling", "Tightness test", /^Tightness test · PassHeld [\d.]+ bar for 2 min/],
    ["Leaking", "Tightness test", /^Tightness test · Fail.* over the tolerance/],
    ["Dry", "Evacuation", /^Evacuation · PassStayed at or under 500 microns for 2 min/],
    ["Wet", "Evacuation", /^Evacuation · Fail.* likely moisture/],
    ["Leaking under vacuum", "Evacuation", /^Evacuation · Fail.* likely a leak/],
  ])("%j ends in its verdict", async (scenario, kind, verdict) => {
    await runHold(await openLive(), kind, scenario);

    expect(verdictShown()).toMatch(verdict);
  });

  it.each([
    ["Healthy", /^Charge check · Pass/],
    ["Undercharged", /· Fail.* an undercharge/],
    ["Overcharged", /· Fail.* an overcharge/],
  ])("%j ends in its verdict", async (scenario, verdict) => {
    await setUp(await openLive(), "Charge check", scenario);

    await saveCharge();

    expect(verdictShown()).toMatch(verdict);
  });
});

/** The verdict's title, then its sentences. */
function verdictShown() {
  return screen
    .getAllByText(/ · (Pass|Fail|Inconclusive)$|\.$/)
    .map(({ props }) => props.children)
    .join("");
}

describe("a tightness test", () => {
  it("does not start below 1 bar", async () => {
    await setUp(await openLive(), "Tightness test", "Dry");

    await press("Start");

    expect(screen.getByText(/needs at least 1 bar/)).toBeOnTheScreen();
  });

  it("records the expected pressure and no saturation value", async () => {
    const phone = await openLive();

    await runHold(phone, "Tightness test", "Leaking");

    expect(await phone.rows("SELECT calculation FROM series WHERE calculation NOTNULL")).toEqual([
      ["expectedPressure"],
    ]);
  });

  it("is inconclusive when stopped early", async () => {
    const phone = await openLive();
    await beginHold(phone, "Tightness test", "Tight but cooling");
    await wait(seconds(30));

    await press("Stop early");
    await answer(phone, "Stop early");

    expect(verdictShown()).toMatch(/Inconclusive/);
  });

  it("remembers its criteria", async () => {
    const phone = await openLive();

    await runHold(phone, "Tightness test", "Leaking");
    await press("Back");

    await setUp(phone, "Tightness test", "Leaking");

    expect(screen.getByLabelText("Hold time")).toHaveDisplayValue("2");
  });
});

describe("an evacuation", () => {
  it("does not start on a probe that samples too slowly", async () => {
    const phone = await openLive();
    phone.probe(VACUUM_PROBE).memory.parameters[0] = 10;
    await wait(seconds(10));
    await setUp(phone, "Evacuation", "Dry");

    await press("Start");

    expect(screen.getByText(/at least every 2 s/)).toBeOnTheScreen();
  });

  it("vibrates once on reaching the limit", async () => {
    const phone = await openLive();

    await beginHold(phone, "Evacuation", "Dry");

    expect(phone.observed.vibrations).toBe(1);
  });

  it("is inconclusive when its probe is lost before the end", async () => {
    const phone = await openLive();
    await beginHold(phone, "Evacuation", "Dry");
    await wait(seconds(110));

    act(() => phone.probe(VACUUM_PROBE).setInRange(false));
    await wait(seconds(15));
    await settle();

    expect(verdictShown()).toMatch(/Inconclusive/);
  });

  it("stays failed when the app is killed after it had failed", async () => {
    const phone = await openLive();
    await beginHold(phone, "Evacuation", "Wet");
    await wait(seconds(30));

    screen.unmount();
    const { check } = await (await phone.restart()).latestCampaign();

    expect(check.outcome.verdict).toBe("fail");
  });
});

describe("a charge check", () => {
  it("marks air temperatures that were typed", async () => {
    await setUp(await openLive(), "Charge check", "Healthy");
    await choose("Fixed orifice");

    await type("Outdoor air", "31");
    await type("Return wet bulb", "18");
    await saveCharge();

    expect(screen.getByText("31.0 °C (typed)")).toBeOnTheScreen();
  });

  it.each(["Inverter system", "Running in heating"])("gives %j no verdict", async (system) => {
    const phone = await openLive();
    await setUp(phone, "Charge check", "Healthy");

    await choose(system);
    await press("Start");

    expect((await phone.latestCampaign()).check).toBeNull();
  });
});

describe("a commissioning's certificate", () => {
  async function failThenPass() {
    const phone = await openLive();
    await runHold(phone, "Tightness test", "Leaking");
    await press("Back");
    await runHold(phone, "Evacuation", "Dry");
    await press("Generate certificate");
    return phone;
  }

  it("proposes the worst verdict of its checks", async () => {
    await failThenPass();

    expect(screen.getByRole("radio", { name: "Fail" })).toBeChecked();
  });

  it("proposes anew when a check is left out", async () => {
    await failThenPass();

    await press("Tightness test", "switch");

    expect(screen.getByRole("radio", { name: "Pass" })).toBeChecked();
  });

  it("prints each check with its criteria", async () => {
    const phone = await failThenPass();

    await press("Sign");
    await sign();
    await press("Issue certificate");

    expect(phone.sharedText()).toMatch(
      /Tightness test.*Fail.*0\.5 %.*Evacuation.*Pass.*500 microns/s,
    );
  });
});
