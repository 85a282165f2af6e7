import { printAsync } from "expo-print";

const A4_POINTS = { width: 595, height: 842 };

/** Opens the system's print dialog, which can also save a PDF. */
export const printPage = (html: string): Promise<void> =>
	printAsync({ html, ...A4_POINTS }).catch((error: Error & { code?: string }) => {
		// iOS rejects when the dialog is closed without printing.
		if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
	});
