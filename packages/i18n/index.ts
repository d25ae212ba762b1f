// Hermes has no Intl.PluralRules, and i18next would then print "3 aktivit".
import "intl-pluralrules";

import { createInstance } from "i18next";

import { namespaces } from "./namespaces";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof namespaces;
  }
}

export const i18n = createInstance();

i18n.init({
  lng: "cs",
  defaultNS: "common",
  resources: { cs: namespaces },
  // Schemas read their messages while they are imported.
  initAsync: false,
  // React Native shows text as it is, and JSX escapes the server's pages and mails.
  interpolation: { escapeValue: false },
});

/** Czech text outside a component: `t("validation:required")`. */
export const t = i18n.t;
