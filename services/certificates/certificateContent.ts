import { SECOND_MS } from "@/constants/time";
import { type OpenCampaign, periodOf } from "@/domain/records/campaign";
import type { CertificateContent, CertificateResult } from "@/domain/records/certificate";
import type { Letterhead } from "@/domain/records/document";
import { REFRIGERANTS, tonnesOfCo2Equivalent } from "@/domain/refrigerants/refrigerant";

import {
  customerFacts,
  equipmentFacts,
  factsOf,
  groupsOf,
  instrumentFacts,
  type MaybeFact,
  operatorFacts,
  refrigerantOf,
  statisticsTable,
} from "../documents/campaignFacts";
import { checkSummary } from "../documents/checkSummary";
import { duration } from "../wording/dates";
import { dotted, type Format } from "../wording/format";

export interface RefrigerantMovement {
  addedKg: number | null;
  recoveredKg: number | null;
}

interface CertificateFacts
  extends RefrigerantMovement, Pick<Letterhead, "companyName" | "logoText"> {
  number: string;
  createdAt: number;
  result: CertificateResult;
  campaign: OpenCampaign;
  /** Other checks of the same equipment. */
  included: OpenCampaign[];
}

export function refrigerantFacts(format: Format, campaign: OpenCampaign): MaybeFact[] {
  const { t } = format;
  const { name, facts } = refrigerantOf(format, campaign);
  const chargeKg = campaign.equipment?.chargeKg ?? null;
  const tonnes = name && chargeKg !== null ? tonnesOfCo2Equivalent(name, chargeKg) : null;
  return [
    ...facts,
    [t("certificates.safetyClass"), name && REFRIGERANTS[name].safetyClass],
    [t("directory.charge"), chargeKg !== null && format.settingWithUnit("mass", chargeKg)],
    [t("certificates.co2Equivalent"), tonnes !== null && `${format.number(tonnes, 2)} t`],
  ];
}

function movementFacts(format: Format, { addedKg, recoveredKg }: RefrigerantMovement): MaybeFact[] {
  const mass = (kilograms: number | null) =>
    kilograms !== null && format.settingWithUnit("mass", kilograms);
  return [
    [format.t("certificates.added"), mass(addedKg)],
    [format.t("certificates.recovered"), mass(recoveredKg)],
  ];
}

function measurementsTitle({ t, dateTime }: Format, campaign: OpenCampaign): string {
  const { from, to } = periodOf(campaign);
  const interruption = campaign.status === "interrupted" && t("campaigns.statuses.interrupted");
  return dotted(
    t("certificates.measurements"),
    dateTime(from),
    duration((to - from) / SECOND_MS),
    interruption,
  );
}

export function certificateContent(format: Format, facts: CertificateFacts): CertificateContent {
  const { t, language, paper } = format;
  const { campaign, companyName, logoText, number } = facts;
  const campaigns = [campaign, ...facts.included].sort((a, b) => a.startedAt - b.startedAt);
  const instruments = instrumentFacts(format, {
    series: campaigns.flatMap(({ series }) => series),
  });
  const title = t("certificates.documentTitle");
  const movement = movementFacts(format, facts);
  const issued: MaybeFact = [t("certificates.issuedOn"), format.dateTime(facts.createdAt)];

  return {
    language,
    paper,
    letterhead: { companyName, logoText, title, subtitle: t("certificates.number", { number }) },
    result: { label: t("certificates.result"), value: t(`verdicts.${facts.result}`) },
    groups: groupsOf([
      [t("job.customer"), customerFacts(format, campaign)],
      [t("job.equipment"), equipmentFacts(format, campaign)],
      [t("certificates.circuit"), [...refrigerantFacts(format, campaign), ...movement]],
    ]),
    checks: campaigns.flatMap(({ check, startedAt }) =>
      check ? [checkSummary(format, check, startedAt)] : [],
    ),
    measurementsTitle: measurementsTitle(format, campaign),
    measurements: statisticsTable(format, campaign),
    instruments: {
      label: t("campaigns.instruments"),
      value: instruments.map(({ label, value }) => `${label} ${value}`).join("; "),
    },
    remarksTitle: t("campaigns.remarks"),
    signatory: {
      title: t("certificates.signature"),
      facts: factsOf([...operatorFacts(format, campaign), issued]),
    },
    footnote: t("certificates.footnote"),
  };
}
