import { lightFormat } from "date-fns/lightFormat";

import { foldForSearch } from "@/utils/search";

const MOST_LETTERS_PER_PART = 40;

function slug(text: string): string {
  const words = foldForSearch(text).replaceAll("'", "").slice(0, MOST_LETTERS_PER_PART);
  return (words.match(/[a-z0-9]+/g) ?? []).join("-");
}

/** Such as "harbour-bakery-rooftop-unit-2-2027-01-07.pdf": safe on every system and in every mail. */
export function fileName(parts: (string | undefined)[], date: number | null, extension: string) {
  const slugs = parts.map((part = "") => slug(part)).filter(Boolean);
  const name = slugs.length > 0 ? slugs : ["sightglass"];
  const day = date === null ? [] : [lightFormat(date, "yyyy-MM-dd")];
  return `${[...name, ...day].join("-")}.${extension}`;
}
