import { render, screen } from "@testing-library/react-native";

import { ThemeProvider } from "@/app/theme-provider.component";

import Bars from "./bars.component";

// The chart library sets timers that outlive it.
jest.useFakeTimers();

// The screens draw a chart only once it has been measured, which never happens under Jest.
test("the chart library draws on a phone, with our marks on its axis", () => {
	const ticks = [0, 50, 100].map((value) => ({ value, label: `${value}%` }));
	render(<Bars values={[0, 40, 100]} ticks={ticks} width={320} height={120} axisWidth={48} />, {
		wrapper: ThemeProvider,
	});
	for (const { label } of ticks) expect(screen.getByText(label)).toBeTruthy();
});
