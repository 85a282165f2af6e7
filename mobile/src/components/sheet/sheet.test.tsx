import { render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ThemeProvider } from "@/app/theme-provider.component";

import { Sheet } from "./sheet.component";

test("a sheet turns with the phone, and stands on the keyboard", () => {
	jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true, height: 300 }));
	render(<Sheet title="Reply" onClose={() => {}} />, { wrapper: ThemeProvider });
	expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
	expect(screen.getByTestId("KeyboardAvoidingView")).toHaveStyle({ marginBottom: 300 });
});
