import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// With bundled resources, initialization is synchronous.
i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

// The built-in format constructs and retains an `Intl.NumberFormat` for every distinct value.
const numberFormat = new Intl.NumberFormat(i18n.language);
i18n.services.formatter?.add("number", (value) => numberFormat.format(value));
