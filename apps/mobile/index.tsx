import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { App } from "./src/App";
import { createDeviceServices } from "./src/services/device";

const services = createDeviceServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => <App services={services} />);
