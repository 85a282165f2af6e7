export const isLoopbackHost = (host: string): boolean =>
	/^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

/** Why the app may not use this server address, or null. Only a development build may use plain HTTP off the device. */
export const serverAddressProblem = (address: string, isRelease: boolean): string | null => {
	const [, scheme, host] =
		/^(https?):\/\/(\[[\da-f:]+\]|[\w.-]+)(?::\d{1,5})?(?:\/[\w./-]*)?$/i.exec(address) ?? [];
	if (!scheme || !host) return "Enter the server's address, such as https://console.example.com";
	if (isRelease && scheme.toLowerCase() === "http" && !isLoopbackHost(host)) {
		return "Use an https:// address. Plain http:// is not encrypted.";
	}
	return null;
};
