import { z } from "zod";

import {
  CHARGE_RANGE_KG,
  type Equipment,
  METERING_DEVICES,
  SUBCOOLING_RANGE_K,
} from "@/domain/records/directory";
import { REFRIGERANT_NAMES } from "@/domain/refrigerants/refrigerant";

import { fieldRules } from "./fieldRules";
import type { Format } from "../wording/format";

const MAX_ADDRESS_LENGTH = 300;

export function customerForm(format: Format) {
  const rules = fieldRules(format);
  return z.object({
    name: rules.name(),
    siteAddress: rules.text(MAX_ADDRESS_LENGTH),
    contact: rules.text(MAX_ADDRESS_LENGTH),
  });
}

export function operatorForm(format: Format) {
  const rules = fieldRules(format);
  return z.object({ name: rules.name(), certificationNo: rules.text(), isDefault: z.boolean() });
}

export function equipmentForm(format: Format, current: Equipment) {
  const rules = fieldRules(format);
  return z.object({
    customerId: z.string().min(1, format.t("directory.chooseCustomer")),
    label: rules.name(),
    type: rules.text(),
    serial: rules.text(),
    refrigerant: z.enum(REFRIGERANT_NAMES).nullable(),
    chargeKg: rules.optionalQuantity("mass", CHARGE_RANGE_KG, current.chargeKg),
    meteringDevice: z.enum(METERING_DEVICES).nullable(),
    nameplateSubcoolingK: rules.optionalQuantity(
      "temperatureDifference",
      SUBCOOLING_RANGE_K,
      current.nameplateSubcoolingK,
    ),
  });
}
