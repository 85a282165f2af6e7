import { addDays, dayOf, formatDay } from "@bus-console/domain/calendar";
import { bulkChangeEndpoints, fareEndpoints } from "@bus-console/domain/contract/fares";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import type { Page } from "@playwright/test";

import { button, field } from "../fixtures";
import { countIn, type Editor } from "./editor";

const reviewAndSave = (page: Page, confirmLabel: string) => async () => {
	await button(page, /^Review and save/).click();
	await button(page, confirmLabel).click();
};

/** An editor at `/routes/:id/fares/<link>`. `count` is given what `read` answers for the route. */
const ofRoute = ({
	name,
	file,
	link,
	fill,
	confirmLabel = "Save fares",
	saved = "Fares saved",
	read = fareEndpoints.read,
	count,
}): Editor => ({
	name,
	file: `fares/${file}.component.tsx`,
	visit: async ({ page, company }) => {
		const { id } = await company.addRoute();
		return {
			path: `/routes/${id}/fares/${link}`,
			fill: () => fill(page),
			save: reviewAndSave(page, confirmLabel),
			saved,
			count: async () => count(await company.admin.call(read, { id })),
		};
	},
});

export const fareEditors: Editor[] = [
	ofRoute({
		name: "a class fare",
		file: "standard-fares",
		link: "classes",
		fill: (page) => field(page, "AC sleeper").fill("1500"),
		count: ({ classFares }) => classFares.length,
	}),
	ofRoute({
		name: "a fare between cities",
		file: "city-fares",
		link: "cities",
		fill: (page) => field(page, "Fare from Bengaluru to Anantapur").fill("400"),
		read: fareEndpoints.readCities,
		count: ({ fares }) => fares.length,
	}),
	ofRoute({
		name: "a fare between stops",
		file: "pair-fares",
		link: "pairs",
		fill: (page) => field(page, "Fare from Majestic to Kurnool").fill("650"),
		read: fareEndpoints.readPairs,
		count: ({ fares }) => Object.keys(fares).length,
	}),
	ofRoute({
		name: "a demand step",
		file: "demand-steps",
		link: "demand",
		fill: (page) => button(page, "Add a step").click(),
		confirmLabel: "Save steps",
		saved: "Demand steps saved",
		count: ({ demandSteps }) => demandSteps.length,
	}),
	ofRoute({
		name: "a fare rule",
		file: "fare-rule-editor",
		link: "rule",
		fill: async (page) => {
			await page.getByRole("checkbox", { name: "Friday" }).click();
			await field(page, "Percent").fill("20");
		},
		confirmLabel: "Save rule",
		saved: "Rule saved",
		count: ({ rules }) => rules.length,
	}),
	{
		name: "one day's fare",
		file: "fares/day-fare-sheet.component.tsx",
		visit: async ({ page, company }) => {
			const day = addDays(dayOf(Date.now()), 2);
			const { routeId } = await company.addTrip({ departAt: `${day}T21:30:00+05:30` });
			return {
				path: `/routes/${routeId}/fares`,
				fill: async () => {
					if (day.slice(0, 7) !== dayOf(Date.now()).slice(0, 7)) await button(page, "Next month").click();
					await button(page, new RegExp(`^${formatDay(day, "EEEE d MMMM")}, ₹`)).click();
					await button(page, "Change this day's fare").click();
					await field(page, "Fare for the whole way").fill("1800");
				},
				save: reviewAndSave(page, "Save fare"),
				saved: "Fare saved",
				count: async () => (await company.admin.call(fareEndpoints.read, { id: routeId })).rules.length,
			};
		},
	},
	{
		name: "a trip's fare set by hand",
		file: "fares/hand-fare-sheet.component.tsx",
		visit: async ({ page, company }) => ({
			path: `/trips/${(await company.addTrip()).id}`,
			fill: async () => {
				await button(page, "Set by hand").click();
				await field(page, "Fare for the whole way").fill("1100");
			},
			save: () => button(page, "Save fare").click(),
			saved: "Fare saved",
			count: () => countIn(company.admin, tripEndpoints.list, ({ baseFare }) => baseFare === 1100),
		}),
	},
	{
		name: "a bulk fare change",
		file: "fares/bulk-fare-change.component.tsx",
		visit: async ({ page, company }) => ({
			path: `/fares/bulk/new?routeId=${(await company.addRoute()).id}`,
			fill: async () => {
				await field(page, "Last day").fill(addDays(dayOf(Date.now()), 5));
				await field(page, "Percent").fill("10");
			},
			save: reviewAndSave(page, "Change the fares"),
			saved: "Fares changed",
			count: () => countIn(company.admin, bulkChangeEndpoints.list),
		}),
	},
];
