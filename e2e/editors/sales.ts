import { addDays, dayOf } from "@bus-console/domain/calendar";
import { bookingEndpoints } from "@bus-console/domain/contract/bookings";
import { campaignEndpoints } from "@bus-console/domain/contract/campaigns";
import { channelKeyEndpoints } from "@bus-console/domain/contract/keys";
import { reviewEndpoints } from "@bus-console/domain/contract/reviews";
import { tripEndpoints } from "@bus-console/domain/contract/trips";

import { button, choose, expect, field, words } from "../fixtures";
import { choosePictures, picture } from "../pictures";
import { countIn, type Editor } from "./editor";

export const salesEditors: Editor[] = [
	{
		name: "the counter sale",
		file: "bookings/counter-sale.component.tsx",
		visit: async ({ page, company }) => ({
			path: `/trips/${(await company.addTrip()).id}/sell`,
			fill: async () => {
				await field(page, "Seats").fill("3");
				await expect(words(page, "3 seats × ₹1,000")).toBeVisible();
			},
			save: () => button(page, "Sell").click(),
			saved: "Sold 3 seats for ₹3,000",
			count: () => countIn(company.admin, bookingEndpoints.list),
		}),
	},
	{
		name: "a correction of a sale",
		file: "bookings/correction-sheet.component.tsx",
		visit: async ({ page, company }) => ({
			path: `/bookings/${(await company.admin.call(bookingEndpoints.sell, { id: (await company.addTrip()).id, body: { seats: 1 } })).id}`,
			fill: async () => {
				await button(page, /Correct the name/).click();
				await field(page, "Name").fill("Asha Rao");
			},
			save: () => button(page, "Save booking").click(),
			saved: "Booking corrected",
			count: () =>
				countIn(company.admin, bookingEndpoints.list, ({ passengerName }) => passengerName === "Asha Rao"),
		}),
	},
	{
		name: "a new trip",
		file: "trips/trip-editor.component.tsx",
		visit: async ({ page, company }) => {
			const [bus, route] = [await company.addBus(), await company.addRoute()];
			return {
				path: `/trips/edit?busId=${bus.id}&routeId=${route.id}&date=${addDays(dayOf(Date.now()), 2)}`,
				fill: () => field(page, "Departure time").fill("21:30"),
				save: () => button(page, "Save trip").click(),
				saved: "Trip scheduled",
				count: () => countIn(company.admin, tripEndpoints.list),
			};
		},
	},
	{
		name: "an edit of a trip",
		file: "trips/trip-editor.component.tsx",
		visit: async ({ page, company }) => {
			const [trip, relief] = [await company.addTrip(), await company.addBus({ name: "Relief" })];
			return {
				path: `/trips/edit/${trip.id}`,
				fill: () => choose(page, "Bus", /Relief/),
				save: () => button(page, "Save trip").click(),
				saved: "Trip saved",
				count: () => countIn(company.admin, tripEndpoints.list, ({ busId }) => busId === relief.id),
			};
		},
	},
	{
		name: "a reply to a review",
		file: "reviews/reply-sheet.component.tsx",
		visit: async ({ page, company, server }) => {
			const { key } = await company.admin.call(channelKeyEndpoints.create, { body: { name: "Seat Bazaar" } });
			const body = { externalRef: "R1", tripId: (await company.addTrip()).id, rating: 2, comment: "Late" };
			await server.clientWith(key).call(reviewEndpoints.push, { body });
			return {
				path: "/reviews",
				fill: async () => {
					await button(page, "Reply").click();
					await field(page, "Your reply").fill("Sorry.");
				},
				save: () => button(page, "Post reply").click(),
				saved: "Reply posted",
				count: () => countIn(company.admin, reviewEndpoints.list, ({ reply }) => reply === "Sorry."),
			};
		},
	},
	{
		name: "a new campaign",
		file: "campaigns/campaign-editor.component.tsx",
		visit: async ({ page, company }) => ({
			path: "/campaigns/edit",
			fill: async () => {
				await company.addRoute();
				await choosePictures(page, "Choose a picture", [await picture("banner.png")]);
				await expect(button(page, "Remove photo 1")).toBeVisible();
				await field(page, "Headline").fill("Sleep to Hyderabad");
				await field(page, "From city").fill("Bengaluru");
				await field(page, "To city").fill("Hyderabad");
				await field(page, "Daily budget").fill("500");
			},
			save: () => button(page, "Save campaign").click(),
			saved: "Campaign saved",
			count: () => countIn(company.admin, campaignEndpoints.list),
		}),
	},
];
