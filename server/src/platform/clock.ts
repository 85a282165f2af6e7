import type { Instant } from "@bus-console/domain/calendar";

export type Clock = () => Instant;

export const systemClock: Clock = () => Date.now();
