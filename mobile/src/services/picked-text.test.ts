import { readPickedText } from "./picked-text.service";

// "Café" as Excel saves it on Windows.
jest.mock("expo-file-system", () => ({
	File: class {
		bytes = async () => Uint8Array.of(0x43, 0x61, 0x66, 0xe9, 0x2c, 0x31);
	},
}));

test("a file that is not UTF-8 is read as a browser reads it", async () => {
	expect(await readPickedText({ uri: "file:///stops.csv" })).toBe("Caf\uFFFD,1");
});
