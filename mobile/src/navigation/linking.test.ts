import { DRIVER_LINKING } from "./driver.navigator";
import { OFFICE_LINKING } from "./office-screens";

const stackAt = (link, linking = OFFICE_LINKING) => {
	const { getStateFromPath, config } = linking;
	return getStateFromPath(link, config)
		.routes.map(({ name, state, params }) =>
			[state?.routes[0].name ?? name, ...Object.values(params ?? {})].filter(Boolean).join(" "),
		)
		.join(" > ");
};

test.each([
	["/trips", "Trips"],
	["/buses", "Home > Buses"],
	["/buses/edit", "Home > Buses > BusEditor"],
	["/buses/edit/7", "Home > Buses > BusEditor 7"],
	["/campaigns/edit/7", "Home > Campaigns > CampaignDetail 7 > CampaignEditor 7"],
	["/trips/7/sell", "Trips > TripDetail 7 > CounterSale 7"],
	["/trips/edit?routeId=7", "Trips > TripEditor 7"],
	["/routes/7/fares/rule", "Home > Routes > RouteDetail 7 > RouteFares 7 > FareRuleEditor 7"],
	["/members/edit", "Home > Settings > Members > MemberEditor"],
	["/insights?tab=benchmark", "Home > Insights benchmark"],
])("%s opens over the screens that lead to it", (link, stack) => {
	expect(stackAt(link)).toBe(stack);
});

test("a driver's link opens over no screen of the office", () => {
	expect(stackAt("/settings/deletion", DRIVER_LINKING)).toBe("Driver > DataDeletion");
});
