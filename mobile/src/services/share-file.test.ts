import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { shareFile } from "./share-file.service";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a phone writes the file to its cache, over an older one, and opens the share sheet on it", async () => {
	const name = "A/B #1.csv";
	await shareFile({ name, text: "an older and longer report", mimeType: "text/csv" });
	await shareFile({ name, text: "₹1,250", mimeType: "text/csv" });

	const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
	expect(decodeURI(uri)).toMatch(/cache\/A-B -1\.csv$/);
	expect(options).toMatchObject({ mimeType: "text/csv" });
	expect(await new File(uri).text()).toBe("₹1,250");
});
