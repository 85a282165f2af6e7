import { z } from "zod";

/** A backup is gzipped lines of JSON: this header, then each table's name as a string followed by its rows. */
export const backupHeader = z.object({
	product: z.literal("bus-console"),
	formatVersion: z.int().positive(),
});
