import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { type ReactNode, use } from "react";
import { App } from "@/App";
import { loadDevServices } from "./devServices";

const servicesPromise = loadDevServices();

function DevApp(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevApp);
