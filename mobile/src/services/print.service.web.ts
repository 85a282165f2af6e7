let lastFrame: HTMLIFrameElement | undefined;

/** expo-print would print the console itself, so the page is printed from a hidden frame. */
export const printPage = async (html: string): Promise<void> => {
	// Safari returns from print() before it has read the page, so the frame stays until the next one.
	lastFrame?.remove();
	const frame = Object.assign(document.createElement("iframe"), {
		srcdoc: html,
		title: "Printed page",
		tabIndex: -1,
		ariaHidden: "true",
	});
	frame.style.cssText = "position:fixed;width:0;height:0;border:0";
	frame.onload = () => frame.contentWindow?.print();
	document.body.append(frame);
	lastFrame = frame;
};
