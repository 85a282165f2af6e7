import { expect, test } from "vitest";

import { usualRuleName } from "./names";

test.each([
	[{ kind: "weekday", weekdays: [5, 0] }, "Weekend fare"],
	[{ kind: "weekday", weekdays: [0] }, "Sunday fare"],
	[{ kind: "weekday", weekdays: [2, 3] }, "Weekday fare"],
	[{ kind: "dated", from: "2027-10-29", to: "2027-10-29", weekdays: [5] }, "29 Oct fare"],
	[{ kind: "dated", from: "2027-10-27", to: "2027-11-02" }, "Season fare"],
])("%j is called %s", (rule, name) => expect(usualRuleName(rule)).toBe(name));
