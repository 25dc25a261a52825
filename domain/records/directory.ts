import type { RefrigerantName } from "@/domain/refrigerants/refrigerant";

export interface Customer {
  id: string;
  name: string;
  siteAddress: string;
  contact: string;
  createdAt: number;
}

export interface Operator {
  id: string;
  name: string;
  certificationNo: string;
  isDefault: boolean;
}

export const METERING_DEVICES = ["expansionValve", "fixedOrifice", "inverter"] as const;
export type MeteringDevice = (typeof METERING_DEVICES)[number];

export const CHARGE_RANGE_KG = { min: 0, max: 50_000 };
export const SUBCOOLING_RANGE_K = { min: 0, max: 30 };

export interface Equipment {
  id: string;
  customerId: string;
  label: string;
  type: string;
  refrigerant: RefrigerantName | null;
  serial: string;
  chargeKg: number | null;
  meteringDevice: MeteringDevice | null;
  nameplateSubcoolingK: number | null;
}
