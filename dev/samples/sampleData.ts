import { DAY_MS } from "@/constants/time";
import type { Services } from "@/services/services";

import { addPastCampaign } from "./pastCampaign";
import { MANIFOLD } from "../simulator/blueprints";
import { NAMEPLATE_SUBCOOLING_K } from "../simulator/scenarios";

const SITES = [
  {
    name: "Harbour Bakery",
    siteAddress: "12 Quay Street",
    label: "Rooftop unit 2",
    type: "Packaged rooftop",
    scenario: "Healthy",
  },
  {
    name: "Café Zürich",
    siteAddress: "4 Station Square",
    label: "Dining room split",
    type: "Ducted split",
    scenario: "Undercharged",
  },
  {
    name: "Northgate Offices",
    siteAddress: "Unit 7, Northgate Park",
    label: "Server room",
    type: "Close control",
    scenario: "Overcharged",
  },
] as const;

export async function addSampleData(services: Services): Promise<void> {
  const { customers, equipment, operators } = services.directory;
  const operator = {
    ...(await operators.blank()),
    name: "Sample Technician",
    certificationNo: "SAMPLE-0001",
  };
  await operators.save(operator);

  for (const [index, { name, siteAddress, label, type, scenario }] of SITES.entries()) {
    const customer = { ...customers.blank(), name, siteAddress, contact: "facilities@example.com" };
    await customers.save(customer);
    const unit = equipment.blank(customer.id);
    await equipment.save({
      ...unit,
      label,
      type,
      serial: `SN-2041${index}`,
      refrigerant: "R-410A",
      chargeKg: 4.2,
      meteringDevice: "expansionValve",
      nameplateSubcoolingK: NAMEPLATE_SUBCOOLING_K,
    });

    await addPastCampaign(services, {
      job: { customerId: customer.id, equipmentId: unit.id, operatorId: operator.id },
      blueprints: [MANIFOLD],
      scenario,
      startedAt: Date.now() - (index + 1) * DAY_MS,
      intervalSeconds: 5,
      slots: 121,
    });
  }
}
