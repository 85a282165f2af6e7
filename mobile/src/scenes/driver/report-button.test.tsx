import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { ThemeProvider } from "@/app/theme-provider.component";
import { reportProblem } from "@/services/sharing/sharing.service";

import { ReportButton } from "./report-button.component";

jest.mock("@/services/sharing/sharing.service", () => ({ reportProblem: jest.fn() }));

test("the second half of a double tap reports nothing, and a later tap does", async () => {
	jest.useFakeTimers();
	render(<ReportButton tripId="trip" />, { wrapper: ThemeProvider });
	const tapAfter = async (ms: number, name: string) => {
		await act(() => jest.advanceTimersByTimeAsync(ms));
		await act(async () => fireEvent.press(screen.getByRole("button", { name })));
	};
	await tapAfter(0, "Report a problem");
	await tapAfter(400, "Accident");
	await tapAfter(600, "Breakdown");
	expect(jest.mocked(reportProblem).mock.calls).toEqual([["breakdown", "trip"]]);
});
