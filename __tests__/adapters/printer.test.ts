import { printToFileAsync } from "expo-print";

import { printer } from "@/adapters/documents";

import { describeOn } from "./platform";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(() => Promise.resolve({ uri: "file:///cache/Print/1.pdf" })),
}));

const HTML = "<html><head></head><body>Report</body></html>";

async function optionsFor(paper) {
  await printer.printToPdf(HTML, paper);
  return printToFileAsync.mock.lastCall[0];
}

it("returns the URI of the PDF", async () => {
  expect(await printer.printToPdf(HTML, "A4")).toBe("file:///cache/Print/1.pdf");
});

it.each([
  ["A4", 595, 842],
  ["Letter", 612, 792],
])("prints %s at %i by %i points", async (paper, width, height) => {
  expect(await optionsFor(paper)).toMatchObject({ width, height });
});

describeOn("iOS", () => {
  it("passes the margins as an option", async () => {
    const { margins } = await optionsFor("A4");

    expect(margins).toEqual({ top: 38, right: 38, bottom: 38, left: 38 });
  });

  it("does not repeat the margins in the page's CSS", async () => {
    expect((await optionsFor("A4")).html).not.toContain("@page");
  });

  it("lays the page out at 96 pixels to the inch", async () => {
    // 519 points lie between the margins, and 72 points make an inch.
    expect((await optionsFor("A4")).html).toContain("min-width: 692px");
  });
});

describeOn("Android", () => {
  it("puts the margins in the page's CSS", async () => {
    expect((await optionsFor("A4")).html).toContain("@page { size: A4; margin: 38pt; }");
  });

  it("ignores the phone's font size", async () => {
    expect((await optionsFor("A4")).textZoom).toBe(100);
  });
});
