import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { EN_TRANSLATIONS } from "../locales/en";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  initAsync: false,
  resources: { en: { translation: EN_TRANSLATIONS } },
  // React renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});
