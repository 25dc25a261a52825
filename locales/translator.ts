// Hermes has no Intl.PluralRules, and without it i18next silently applies English plurals.
import "intl-pluralrules";

import { createInstance, type TFunction } from "i18next";

import { de } from "./de";
import { type Catalogue, en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import type { Language } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

const CATALOGUES: Record<Language, Catalogue> = { en, fr, es, de };

export function createTranslator(language: Language): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: CATALOGUES[language] } },
    initAsync: false,
    // Screens draw plain text, and the HTML and XML writers escape everything themselves.
    interpolation: { escapeValue: false },
  });
  return i18n.getFixedT(language);
}
