import { getYear } from "date-fns/getYear";

import { DAY_MS } from "@/constants/time";
import type { Handle } from "@/database/database";
import { listChecksOfEquipment } from "@/database/queries/campaigns";
import {
  type CertificateFilter,
  countCertificate,
  deleteCertificate,
  findCertificate,
  insertCertificate,
  listCertificates,
} from "@/database/queries/certificates";
import { CHECK_KINDS } from "@/domain/checks/check";
import { Problem } from "@/domain/problem";
import type { Campaign, CheckCampaign, OpenCampaign } from "@/domain/records/campaign";
import { type Certificate, certificateNumber } from "@/domain/records/certificate";

import { openCampaign } from "../campaigns/campaigns";
import type { Core } from "../core";
import { certificateContent, type RefrigerantMovement } from "./certificateContent";
import { certificateHtml } from "./certificateHtml";
import { printPdf } from "../documents/printPdf";
import { fileName } from "../reports/fileName";

/** The form chooses the id, so that sending one request twice issues one certificate. */
export interface CertificateRequest
  extends RefrigerantMovement, Pick<Certificate, "id" | "result" | "remarks" | "signaturePng"> {
  campaignId: string;
  includedCampaignIds: string[];
}

/** Checks this close to one another belong to the same commissioning. */
const RELATED_CHECKS_MS = 30 * DAY_MS;

export function createCertificates({ ports, database, settings }: Core) {
  async function issue(handle: Handle, request: CertificateRequest): Promise<void> {
    const { id, campaignId, result, remarks, signaturePng } = request;
    if (signaturePng === "") throw new Problem("signatureEmpty");
    if (await findCertificate(handle, id)) return;

    const campaign = await openCampaign(handle, campaignId);
    const included: OpenCampaign[] = [];
    for (const other of request.includedCampaignIds)
      included.push(await openCampaign(handle, other));

    const createdAt = Date.now();
    const year = getYear(createdAt);
    const number = certificateNumber(year, await countCertificate(handle, year));
    const { companyName, logoText } = settings.store.getState();
    const facts = { ...request, number, createdAt, campaign, included, companyName, logoText };

    await insertCertificate(handle, {
      id,
      number,
      campaignId,
      equipmentId: campaign.equipmentId,
      result,
      createdAt,
      customerName: campaign.customer?.name ?? "",
      equipmentLabel: campaign.equipment?.label ?? "",
      remarks,
      signaturePng,
      content: certificateContent(settings.formatStore.getState(), facts),
    });
  }

  async function find(id: string): Promise<Certificate> {
    const certificate = await database.read((handle) => findCertificate(handle, id));
    if (!certificate) throw new Problem("recordMissing");
    return certificate;
  }

  return {
    find,
    list: (filter: CertificateFilter) =>
      database.read((handle) => listCertificates(handle, filter)),
    remove: (id: string) => database.write((handle) => deleteCertificate(handle, id)),

    /** Takes the number and stores the certificate in one transaction. Printing comes after. */
    issue: (request: CertificateRequest) => database.write((handle) => issue(handle, request)),

    /** The same equipment's latest check of each other kind, from around the same time. */
    async relatedChecks({ equipmentId, startedAt, check }: Campaign): Promise<CheckCampaign[]> {
      if (equipmentId === null) return [];
      const range = { from: startedAt - RELATED_CHECKS_MS, to: startedAt + RELATED_CHECKS_MS };
      const recent = await database.read((handle) =>
        listChecksOfEquipment(handle, equipmentId, range),
      );
      return CHECK_KINDS.filter((kind) => kind !== check?.kind).flatMap(
        (kind) => recent.find((other) => other.check?.kind === kind) ?? [],
      );
    },

    async share(id: string): Promise<void> {
      const certificate = await find(id);
      const { customerName, equipmentLabel, number, content } = certificate;
      const name = fileName([customerName, equipmentLabel, number], null, "pdf");
      const uri = ports.files.uriOf("exports", name);
      await printPdf(ports, certificateHtml(certificate), content.paper, uri);
      await ports.shareSheet.share(uri, "application/pdf");
    },
  };
}
