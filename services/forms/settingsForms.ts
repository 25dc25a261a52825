import { z } from "zod";

import { ALTITUDE_RANGE_METRES } from "@/domain/air/atmosphere";

import { fieldRules } from "./fieldRules";
import type { Format } from "../wording/format";

const MAX_LOGO_LENGTH = 16;

export function companyForm(format: Format) {
  const rules = fieldRules(format);
  return z.object({ companyName: rules.text(), logoText: rules.text(MAX_LOGO_LENGTH) });
}

export function altitudeForm(format: Format, currentMetres: number) {
  const altitude = fieldRules(format).optionalQuantity(
    "altitude",
    ALTITUDE_RANGE_METRES,
    currentMetres,
  );
  return z.object({ altitudeMetres: altitude.transform((metres) => metres ?? 0) });
}
