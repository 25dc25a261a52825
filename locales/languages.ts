export const LANGUAGES = ["en", "fr", "es", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that users find theirs whatever the app is set to. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  fr: "Français",
  es: "Español",
  de: "Deutsch",
};

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
