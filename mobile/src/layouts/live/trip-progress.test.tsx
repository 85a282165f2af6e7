import { render, screen } from "@testing-library/react-native";

import { ThemeProvider } from "@/app/theme-provider.component";

import { TripProgressView } from "./trip-progress.component";

const trip = {
	departAt: "2027-03-10T21:30:00+05:30",
	endedAt: "2027-03-11T13:30:00+05:30",
	endedAutomatically: true,
};

test.each([
	["2027-03-11T07:42:00+05:30", "The bus arrived at 07:42 +1."],
	[null, "The bus was not seen at its last stop."],
])("a trip that ended by itself says so, with its real arrival of %s", (arrivedAt, words) => {
	const progress = {
		data: { motion: "finished", state: "completed", arrivedAt, stops: [], roadLearnedFrom: null },
	};
	const trail = { data: { points: [] } };
	render(<TripProgressView {...{ trip, progress, trail }} replay={{ at: null }} />, {
		wrapper: ThemeProvider,
	});
	expect(
		screen.getByText(`Nobody pressed End, so this trip ended by itself at 13:30 +1. ${words}`),
	).toBeOnTheScreen();
});
