import { busClassLabel } from "@bus-console/domain/contract/buses";
import { fareEndpoints } from "@bus-console/domain/contract/fares";
import { type DemandStep, describeSteps } from "@bus-console/domain/fares/demand";
import { type ClassFare, isSameClass } from "@bus-console/domain/fares/tariff";
import { formatPaise, type Paise, toPaise } from "@bus-console/domain/money";
import { countOf } from "@bus-console/domain/words";
import { eq } from "drizzle-orm";

import { edited, refuseStaleEdit } from "../../platform/database/records";
import { type Route, route } from "../../platform/http/route";
import { routes } from "../../1-records/tables/routes";
import type { Happening } from "./history";
import { countFares, readStatedFares } from "./part-fares";
import { previewed } from "./previewed";
import { readSheet, writeSheet } from "./sheet";
import { readRouteFares } from "./views";

export const standardFareHappenings = (
	before: Paise | null,
	after: Paise,
	partFareCount: number,
): Happening[] => {
	if (before === after) return [];
	if (before === null) return [{ kind: "standard", summary: `Standard fare set to ${formatPaise(after)}` }];
	const pairs = partFareCount > 0 ? `, and ${countOf(partFareCount, "part ride")} in proportion` : "";
	return [
		{ kind: "standard", summary: `Standard fare ${formatPaise(before)} → ${formatPaise(after)}${pairs}` },
	];
};

const classFareHappenings = (before: ClassFare[], after: ClassFare[]): Happening[] => {
	const added = after.filter((next) => !before.some((old) => isSameClass(old, next)));
	return [...before, ...added].flatMap((bus) => {
		const [old, next] = [before, after].map((fares) => {
			const classFare = fares.find((other) => isSameClass(bus, other));
			return classFare ? formatPaise(classFare.fare) : "standard";
		});
		return old === next
			? []
			: { kind: "class" as const, summary: `${busClassLabel(bus)} fare: ${old} → ${next}` };
	});
};

const demandHappenings = (before: DemandStep[], after: DemandStep[]): Happening[] => {
	const [old, next] = [describeSteps(before), describeSteps(after)];
	return old === next ? [] : [{ kind: "demand", summary: `Demand steps: ${old} → ${next}` }];
};

export const standardFareRoutes: Route[] = [
	route(fareEndpoints.read, ({ db, params, now }) => readRouteFares(db, params.id, now)),
	...previewed(fareEndpoints.update, fareEndpoints.previewUpdate, async ({ db, params, body, now }) => {
		const sheet = await readSheet(db, params.id);
		refuseStaleEdit(sheet, body.updatedAt);
		const standard = body.fare === undefined ? sheet.standard : toPaise(body.fare);
		const classFares =
			body.classFares?.map((one) => ({ ...one, fare: toPaise(one.fare) })) ?? sheet.classFares;
		const demandSteps =
			body.demandSteps?.toSorted((one, other) => one.fromOccPct - other.fromOccPct) ?? sheet.demandSteps;
		const unchangedStandardField = body.demandSteps && !body.classFares ? "demandSteps" : "classFares";
		return {
			routes: [sheet],
			revise: (tariff) => ({ ...tariff, standard, classFares, demandSteps }),
			field: standard === sheet.standard ? unchangedStandardField : "fare",
			happenings: [
				...standardFareHappenings(sheet.standard, standard, countFares(await readStatedFares(db, sheet))),
				...classFareHappenings(sheet.classFares, classFares),
				...demandHappenings(sheet.demandSteps, demandSteps),
			],
			write: async () => {
				if (standard !== sheet.standard)
					await db
						.update(routes)
						.set({ fare: standard, ...edited(routes, now) })
						.where(eq(routes.id, sheet.id));
				await writeSheet(db, sheet, { classFares, demandSteps }, now);
				return readRouteFares(db, sheet.id, now);
			},
		};
	}),
];
