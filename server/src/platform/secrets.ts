import { hash, randomBytes } from "node:crypto";

export const CHANNEL_KEY_PREFIX = "bck_";
export const TRACKER_KEY_PREFIX = "bct_";
export const SESSION_PREFIX = "bcs_";

export const newSecret = (prefix: string): string => prefix + randomBytes(32).toString("base64url");

export const hashSecret = (secret: string): string => hash("sha256", secret, "base64url");
