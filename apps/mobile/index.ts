import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createPhoneServices } from "./adapters/phoneServices";
import { App } from "./App";

// App hides the splash screen once it has read the stored theme.
void preventAutoHideAsync();

const services = createPhoneServices(Constants.expoConfig?.extra?.serverUrl);
registerRootComponent(() => createElement(App, { services }));
