/** Letters that Unicode does not split into a base and an accent, and the phone's curly quotes. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  "’": "'",
  "‘": "'",
};

/** Text without case or accents, so that "cafe" finds "Café". */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/** The folded words of a query. A match has to contain all of them, in any order. */
export function queryTerms(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const folded = foldForSearch(text);
  return queryTerms(query).every((word) => folded.includes(word));
}
