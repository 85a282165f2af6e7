import "./src/app/zod-setup";

import { registerRootComponent } from "expo";

import { App } from "./src/app/app.component";
import { listenForLocation } from "./src/services/sharing/sharing.service";

// Not inside a component: the system may load the app with nothing rendered, and drops a task that is not defined.
listenForLocation();
registerRootComponent(App);
