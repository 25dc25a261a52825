import { expect } from "@playwright/test";
import { extractImages, extractText, getDocumentProxy } from "unpdf";

import { commission } from "./commissioning";
import { test } from "./preview";

test.beforeEach(({ page }) => page.clock.install());

async function printAndRead(preview, button) {
  const pdf = await getDocumentProxy(
    await preview.print(button, test.info().outputPath("document.pdf")),
  );
  const { text } = await extractText(pdf, { mergePages: true });
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const images = await extractImages(pdf, pdf.numPages);
  return {
    text: text.replace(/\s+/g, " "),
    images,
    pages: pdf.numPages,
    points: [width, height].map(Math.round),
  };
}

async function signAndRead(preview) {
  await preview.press(preview.t("certificates.sign"));
  await preview.sign();
  return printAndRead(preview, preview.t("certificates.issue"));
}

async function openSampleCampaign({ simulate, sees, tab, press }) {
  await simulate("Add sample data");
  await sees("Sample data added");
  await tab("campaigns");
  await press("Rooftop unit 2");
}

for (const [locale, unitSystem, figures] of [
  ["en-GB", "metric", /\d\d\.\d\d bar.*500 microns.*5\.5 K/],
  ["de-DE", "imperial", /5\d\d,\d psi.*500 Mikron.*10,0 °F/],
]) {
  test.describe(`in ${unitSystem} units and ${locale}`, () => {
    test.use({ locale });

    test("a whole commissioning fits on one page", async ({ page, preview }) => {
      await commission(page, preview, unitSystem);

      const { text, pages } = await signAndRead(preview);

      expect(text).toContain("O'Neil & <Sons>");
      expect(text).toMatch(figures);
      expect(pages).toBe(1);
    });
  });
}

test("a certificate holds the signature as an image", async ({ preview }) => {
  await openSampleCampaign(preview);
  await preview.press("Generate certificate");
  await preview.choose("Pass");

  const [{ data }] = (await signAndRead(preview)).images;

  const inkedShare =
    data.filter((alpha, index) => index % 4 === 3 && alpha > 200).length / (data.length / 4);
  expect(inkedShare).toBeGreaterThan(0.01);
  expect(inkedShare).toBeLessThan(0.2);
});

test("the longest remarks flow on to further pages, unclipped", async ({ preview }) => {
  await openSampleCampaign(preview);
  await preview.press("Generate certificate");
  await preview.choose("Observations");
  await preview.type("Remarks", "Corrosion ".repeat(1000));

  const { text } = await signAndRead(preview);

  expect(text.match(/Corrosion/g)).toHaveLength(1000);
});

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });

  test("a report names the job, its figures and its instruments, on Letter paper", async ({
    preview,
  }) => {
    await openSampleCampaign(preview);
    await preview.press("Export");

    const { text, points } = await printAndRead(preview, "PDF");

    expect(text).toMatch(/Harbour Bakery.*Rooftop unit 2.*Low side, psi 1\d\d\.\d.*SG-M4 · 240117/);
    expect(points).toEqual([612, 792]);
  });
});
