import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { i18n } from "./i18n";
import { ServicesContext } from "./services/ServicesContext";
import type { Services } from "./services/types";

const routeContext = require.context("../app");

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ExpoRoot context={routeContext} />
      </I18nextProvider>
    </ServicesContext>
  );
}
