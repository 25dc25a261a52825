import { createContext, use } from "react";

import type { Format } from "@/services/wording/format";

export const FormatContext = createContext<Format | null>(null);

/** Words, numbers and dates in the user's language and units. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error("There is no FormatContext above this component");
  return format;
}
