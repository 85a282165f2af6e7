import { memberEndpoints } from "@bus-console/domain/contract/members";

import { button, field } from "../fixtures";
import { countIn, type Editor } from "./editor";

export const driverEditors: Editor[] = [
	{
		name: "a driver with no email",
		file: "members/new-driver.component.tsx",
		visit: async ({ page, company }) => ({
			path: "/members/new-driver",
			fill: () => field(page, "Name").fill("Ravi"),
			save: () => button(page, "Add and show code").click(),
			saved: /^\d{4} \d{4} \d{4}$/,
			count: () => countIn(company.admin, memberEndpoints.list, ({ name }) => name === "Ravi"),
		}),
	},
];
