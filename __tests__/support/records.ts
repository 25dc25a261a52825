import { addPastCampaign } from "@/dev/samples/pastCampaign";
import { MANIFOLD } from "@/dev/simulator/blueprints";
import { NO_JOB } from "@/domain/records/campaign";

import { SIGNATURE_PNG } from "./signature";
import { hours } from "./time";

export async function addJob({ directory: { customers, equipment, operators } }, details = {}) {
  const {
    customer: name = "Harbour Bakery",
    operator: operatorName = "Test Operator",
    ...unitDetails
  } = details;
  const customer = { ...customers.blank(), name };
  const unit = { ...equipment.blank(customer.id), label: "Rooftop unit 2", ...unitDetails };
  const operator = { ...(await operators.blank()), name: operatorName, certificationNo: "F-0042" };
  await customers.save(customer);
  await equipment.save(unit);
  await operators.save(operator);
  return { customerId: customer.id, equipmentId: unit.id, operatorId: operator.id };
}

/** A finished campaign of a manifold. */
export function addCampaign(phone, job = NO_JOB, details = {}) {
  const usual = {
    blueprints: [MANIFOLD],
    scenario: "Healthy",
    startedAt: Date.now() - hours(1),
    intervalSeconds: 1,
    slots: 10,
  };
  return addPastCampaign(phone, { job, ...usual, ...details });
}

export function certificateRequest({ ports }, campaignId, details = {}) {
  const usual = {
    result: "pass",
    remarks: "",
    signaturePng: SIGNATURE_PNG,
    addedKg: null,
    recoveredKg: null,
    includedCampaignIds: [],
  };
  return { id: ports.cryptography.newUuid(), campaignId, ...usual, ...details };
}

export async function addCertificate(phone, campaignId, details?) {
  const request = certificateRequest(phone, campaignId, details);
  await phone.certificates.issue(request);
  return phone.certificates.find(request.id);
}

export async function renameCustomer({ directory: { customers } }, { customerId }, name) {
  await customers.save({ ...(await customers.find(customerId)), name });
}
