import { act, screen } from "@testing-library/react-native";

import { MANIFOLD } from "@/dev/simulator/blueprints";

import {
  issueCertificate,
  openApp,
  openTab,
  press,
  startRecording,
  type,
  wait,
} from "../support/app";
import { SIGNATURE_PNG } from "../support/signature";
import { minutes, seconds } from "../support/time";

describe("check 1: a fresh install", () => {
  it.each([
    ["Campaigns", "No campaigns yet — start one from Live"],
    ["Directory", "No customers yet"],
  ])("shows the empty state of %s", async (tab, text) => {
    await openApp();

    await openTab(tab);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

async function recordEveryFiveSeconds(milliseconds) {
  const phone = await openApp({ connected: [MANIFOLD] });
  await openTab("Live");
  await press("Start recording");
  await type("Interval", "5");
  await press("Start");
  await wait(milliseconds);
  await press("Stop");
  return phone;
}

describe("check 8: two minutes at a 5 s interval", () => {
  it("ends as a completed campaign", async () => {
    await recordEveryFiveSeconds(minutes(2));

    expect(screen.getByText("Completed")).toBeOnTheScreen();
  });

  it("has 25 samples of each channel", async () => {
    const phone = await recordEveryFiveSeconds(minutes(2));

    const channels = (await phone.latestCampaign()).series.filter((one) => !one.calculation);

    expect(channels.map(({ statistics }) => statistics.count)).toEqual([25, 25, 25, 25]);
  });
});

describe("check 9: that campaign as CSV", () => {
  it("has a header plus one row for each timestamp", async () => {
    const phone = await recordEveryFiveSeconds(minutes(2));

    await press("Export");
    await press("CSV");

    const [heading, ...times] = phone
      .sharedText()
      .trim()
      .split("\r\n")
      .map((line) => line.split(",")[0]);
    const storedTimes = await phone.rows("SELECT DISTINCT at FROM samples ORDER BY at");
    expect([heading, ...times.map(Date.parse)]).toEqual([
      '"Time"',
      ...storedTimes.map(([at]) => at - (at % 1000)),
    ]);
  });
});

describe("check 10: two certificates in one year", () => {
  it("numbers them consecutively", async () => {
    await recordEveryFiveSeconds(seconds(10));

    await issueCertificate();
    await press("Back");
    await issueCertificate();
    await press("Back");

    const numbers = screen.getAllByText(/^2027-\d+$/).map((text) => text.props.children);
    expect(numbers).toEqual(["2027-0002", "2027-0001"]);
  });

  it("puts the signature in the PDF", async () => {
    const phone = await recordEveryFiveSeconds(seconds(10));

    await issueCertificate();

    expect(phone.sharedText()).toContain(`src="data:image/png;base64,${SIGNATURE_PNG}"`);
  });
});

describe("check 12: every connection dropped for six minutes", () => {
  async function loseEverything() {
    const phone = await openApp({ connected: [MANIFOLD] });
    await startRecording();
    await wait(seconds(30));
    act(() => phone.probe(MANIFOLD).setInRange(false));
    await wait(minutes(6));
    await wait(seconds(1));
    return phone;
  }

  it("interrupts the campaign", async () => {
    await loseEverything();

    expect(screen.getAllByText("Interrupted")[0]).toBeOnTheScreen();
  });

  it("keeps the samples", async () => {
    const phone = await loseEverything();

    expect(await phone.rows("SELECT count(DISTINCT at) FROM samples")).toEqual([[7]]);
  });
});
