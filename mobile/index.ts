import "./src/app/zod-setup";

import { registerRootComponent } from "expo";

import { App } from "./src/app/app.component";

registerRootComponent(App);
