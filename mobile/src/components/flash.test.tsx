import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ThemeProvider } from "@/app/theme-provider.component";

import { flash, FlashHost } from "./flash.component";

jest.useFakeTimers();

const wait = (ms: number): void => act(() => void jest.advanceTimersByTime(ms));

test("a message stays, however soon it follows another", () => {
	render(
		<SafeAreaInsetsContext.Provider value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
			<FlashHost />
		</SafeAreaInsetsContext.Provider>,
		{ wrapper: ThemeProvider },
	);
	for (const gap of [0, 10, 100, 2490, 2510, 2520, 2530, 2600, 2800]) {
		act(() => flash("Saved"));
		wait(gap);
		act(() => flash(`Refused after ${gap} ms`, "danger"));
		wait(4000);
		expect(screen.getByText(`Refused after ${gap} ms`)).toBeTruthy();
		wait(4000);
		expect(screen.queryByRole("alert")).toBeNull();
	}
});
