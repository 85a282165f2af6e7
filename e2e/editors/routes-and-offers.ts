import { offerEndpoints } from "@bus-console/domain/contract/offers";
import { routeEndpoints } from "@bus-console/domain/contract/routes";

import { offerCalls } from "../../server/src/testing/offers";
import { button, expect, field } from "../fixtures";
import { countIn, type Editor } from "./editor";

export const routeAndOfferEditors: Editor[] = [
	{
		name: "a new route",
		file: "routes/route-editor.component.tsx",
		visit: async ({ page, company }) => ({
			path: "/routes/edit",
			fill: async () => {
				for (const [label, town] of [
					["From", "Bengaluru, Karnataka"],
					["To", "Hyderabad, Telangana"],
				]) {
					await field(page, label).fill(town.split(",")[0]);
					await page.getByRole("button", { name: town }).first().click();
				}
				await field(page, "Standard fare").fill("1200");
				await button(page, "Calculate").click();
				await expect(field(page, "Distance")).toHaveValue(/\d/);
			},
			save: () => button(page, "Save route").click(),
			saved: "Route saved",
			count: () => countIn(company.admin, routeEndpoints.list),
		}),
	},
	{
		name: "an edit of a route",
		file: "routes/route-editor.component.tsx",
		visit: async ({ page, company }) => ({
			path: `/routes/edit/${(await company.addRoute()).id}`,
			fill: () => field(page, "Standard fare").fill("1200"),
			save: () => button(page, "Save route").click(),
			saved: "Route saved",
			count: () => countIn(company.admin, routeEndpoints.list, ({ fare }) => fare === 1200),
		}),
	},
	{
		name: "a new offer",
		file: "offers/offer-editor.component.tsx",
		visit: async ({ page, company }) => {
			await company.addTrip();
			return {
				path: "/offers/edit",
				fill: () => button(page, /^Empty seats tonight/).click(),
				save: () => button(page, "Save offer").click(),
				saved: "Offer saved",
				count: () => countIn(company.admin, offerEndpoints.list),
			};
		},
	},
	{
		name: "an edit of an offer",
		file: "offers/offer-editor.component.tsx",
		visit: async ({ page, company }) => {
			await company.addTrip();
			return {
				path: `/offers/edit/${(await offerCalls(company.admin, Date.now()).addOffer()).id}`,
				fill: () => field(page, "Discount").fill("12"),
				save: () => button(page, "Save offer").click(),
				saved: "Offer saved",
				count: () => countIn(company.admin, offerEndpoints.list, ({ value }) => value === 12),
			};
		},
	},
];
