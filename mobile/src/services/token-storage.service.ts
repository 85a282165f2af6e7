import { secretNamed } from "./secrets.service";

export const tokenStorage = secretNamed("session-token");
