import type { Handle } from "@/database/database";
import * as customers from "@/database/queries/customers";
import * as equipment from "@/database/queries/equipment";
import * as operators from "@/database/queries/operators";
import { Problem } from "@/domain/problem";
import type { Customer, Equipment, Operator } from "@/domain/records/directory";

import type { Core } from "../core";
import type { Recorder } from "../recording/recorder";

export function createDirectory({ database, ports }: Core, recorder: Recorder) {
  const { read, write } = database;
  const { newUuid } = ports.cryptography;

  async function find<Found>(query: (handle: Handle) => Promise<Found | null>): Promise<Found> {
    const found = await read(query);
    if (!found) throw new Problem("recordMissing");
    return found;
  }

  async function removeCustomer(handle: Handle, id: string, campaigns: "keep" | "delete") {
    if (campaigns === "delete") {
      const { recording, ending } = recorder.store.getState();
      const ids = await customers.campaignIdsOfCustomer(handle, id);
      if (recording && ids.includes(recording.campaign.id)) throw new Problem("campaignRunning");
      if (ending && ids.includes(ending.campaignId)) recorder.dismissEnding();
      await customers.deleteCampaignsOfCustomer(handle, id);
    }
    await customers.deleteCustomer(handle, id);
  }

  return {
    customers: {
      blank: (): Customer => {
        return { id: newUuid(), name: "", siteAddress: "", contact: "", createdAt: Date.now() };
      },
      list: (query = "") => read((handle) => customers.listCustomers(handle, query)),
      find: (id: string) => find((handle) => customers.findCustomer(handle, id)),
      campaignIds: (id: string) => read((handle) => customers.campaignIdsOfCustomer(handle, id)),
      save: (customer: Customer) => write((handle) => customers.saveCustomer(handle, customer)),
      remove: (id: string, campaigns: "keep" | "delete") =>
        write((handle) => removeCustomer(handle, id, campaigns)),
    },

    operators: {
      /** The first operator is the default one. */
      async blank(): Promise<Operator> {
        const others = await read((handle) => operators.listOperators(handle, ""));
        return { id: newUuid(), name: "", certificationNo: "", isDefault: others.length === 0 };
      },
      list: (query = "") => read((handle) => operators.listOperators(handle, query)),
      find: (id: string) => find((handle) => operators.findOperator(handle, id)),
      findDefault: () => read(operators.findDefaultOperator),
      setDefault: (id: string | null) =>
        write((handle) => operators.setDefaultOperator(handle, id)),
      save: (operator: Operator) => write((handle) => operators.saveOperator(handle, operator)),
      remove: (id: string) => write((handle) => operators.deleteOperator(handle, id)),
    },

    equipment: {
      blank: (customerId: string): Equipment => ({
        id: newUuid(),
        customerId,
        label: "",
        type: "",
        serial: "",
        refrigerant: null,
        chargeKg: null,
        meteringDevice: null,
        nameplateSubcoolingK: null,
      }),
      list: (filter: equipment.EquipmentFilter) =>
        read((handle) => equipment.listEquipment(handle, filter)),
      find: (id: string) => find((handle) => equipment.findEquipment(handle, id)),
      save: (unit: Equipment) => write((handle) => equipment.saveEquipment(handle, unit)),
      remove: (id: string) => write((handle) => equipment.deleteEquipment(handle, id)),
    },
  };
}
