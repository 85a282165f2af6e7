import { authEndpoints } from "@bus-console/domain/contract/auth";
import { busEndpoints } from "@bus-console/domain/contract/buses";
import { channelKeyEndpoints, trackerKeyEndpoints } from "@bus-console/domain/contract/keys";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { operatorEndpoints } from "@bus-console/domain/contract/operator";
import { trackerEndpoints } from "@bus-console/domain/contract/trackers";

import { newEmail } from "../../server/src/testing/company";
import { button, choose, field } from "../fixtures";
import { countIn, type Editor } from "./editor";

export const companyEditors: Editor[] = [
	{
		name: "a new company",
		file: "auth/create-company.component.tsx",
		visit: async ({ page, server }) => {
			const founder = await server.signIn(newEmail());
			return {
				path: "/",
				as: founder,
				fill: async () => {
					await field(page, "Company name").fill("Konkan Lines");
					await field(page, "Base city").fill("Bengaluru");
					await button(page, "Bengaluru, Karnataka").click();
				},
				save: () => button(page, "Create company").click(),
				saved: "Add your first bus",
				count: async () =>
					Number((await founder.call(authEndpoints.account)).company?.name === "Konkan Lines"),
			};
		},
	},
	{
		name: "the company's details",
		file: "settings/company-editor.component.tsx",
		visit: async ({ page, company }) => ({
			path: "/settings/company",
			fill: () => field(page, "Company name").fill("Konkan Lines"),
			save: () => button(page, "Save company").click(),
			saved: "Company saved",
			count: async () => Number((await company.admin.call(operatorEndpoints.read)).name === "Konkan Lines"),
		}),
	},
	{
		name: "the alert limits",
		file: "settings/alert-limits.component.tsx",
		visit: async ({ page, company }) => ({
			path: "/settings/alerts",
			fill: () => field(page, "Speed limit (km/h)").fill("75"),
			save: () => button(page, "Save limits").click(),
			saved: "Limits saved",
			count: async () => Number((await company.admin.call(operatorEndpoints.read)).speedLimitKmh === 75),
		}),
	},
	{
		name: "an edit of a member",
		file: "members/member-editor.component.tsx",
		visit: async ({ page, company }) => ({
			path: `/members/edit/${(await company.addMember("staff")).member.id}`,
			fill: () => field(page, "Name (optional)").fill("Asha"),
			save: () => button(page, "Save member").click(),
			saved: "Member saved",
			count: () => countIn(company.admin, memberEndpoints.list, ({ name }) => name === "Asha"),
		}),
	},
	{
		name: "an invitation",
		file: "members/member-editor.component.tsx",
		visit: async ({ page, company }) => ({
			path: "/members/edit",
			fill: () => field(page, "Email").fill(newEmail("driver")),
			save: () => button(page, "Send invitation").click(),
			saved: "is invited as Driver",
			count: () => countIn(company.admin, memberEndpoints.list, ({ role }) => role === "driver"),
		}),
	},
	{
		name: "a marketplace's key",
		file: "shared/new-key-sheet.component.tsx",
		visit: async ({ page, company }) => ({
			path: "/channel-keys",
			fill: async () => {
				await button(page, "Make your first key").click();
				await field(page, "Marketplace").fill("Seat Bazaar");
			},
			save: () => button(page, "Make key").click(),
			saved: /^bck_/,
			count: () => countIn(company.admin, channelKeyEndpoints.list),
		}),
	},
	{
		name: "a GPS box's bus",
		file: "trackers/assign-box-sheet.component.tsx",
		visit: async ({ page, server, company }) => {
			await company.addBus({ name: "Airavat" });
			const { key } = await company.admin.call(trackerKeyEndpoints.create, { body: { name: "Traccar" } });
			await server
				.clientWith(key)
				.call(trackerEndpoints.positions, { body: { positions: [{ trackerId: "8612" }] } });
			return {
				path: "/settings/gps-boxes",
				fill: async () => {
					await button(page, "Assign 8612").click();
					await choose(page, "Bus", /Airavat/);
				},
				save: () => button(page, "Assign box").click(),
				saved: "Box assigned",
				count: () => countIn(company.admin, busEndpoints.list, ({ trackerId }) => trackerId === "8612"),
			};
		},
	},
	{
		name: "a new bus",
		file: "buses/bus-editor.component.tsx",
		visit: async ({ page, company }) => ({
			path: "/buses/edit",
			fill: async () => {
				await field(page, "Registration number").fill("KA63 4511");
				await field(page, "Name").fill("Slow Coach");
				await field(page, "Seats").fill("45");
			},
			save: () => button(page, "Save bus").click(),
			saved: "Bus saved",
			count: () => countIn(company.admin, busEndpoints.list),
		}),
	},
	{
		name: "an edit of a bus",
		file: "buses/bus-editor.component.tsx",
		visit: async ({ page, company }) => ({
			path: `/buses/edit/${(await company.addBus()).id}`,
			fill: () => field(page, "Name").fill("Slow Coach"),
			save: () => button(page, "Save bus").click(),
			saved: "Bus saved",
			count: () => countIn(company.admin, busEndpoints.list, ({ name }) => name === "Slow Coach"),
		}),
	},
];
