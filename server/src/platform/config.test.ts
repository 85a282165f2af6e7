import { serverAddressProblem } from "@bus-console/domain/server-address";
import { expect, test } from "vitest";

import { readConfig, requireEncryption } from "./config";

test("each bad setting is named, without its value", () => {
	const read = () => readConfig({ PORT: "http", SMTP_URL: "user:secret@mail" });
	expect(read).toThrow(/PORT: must be a number[^]*SMTP_URL: must be an address/);
	expect(read).not.toThrow(/secret/);
	expect(() => readConfig({ TLS_CERT: "cert.pem" })).toThrow("both TLS_CERT and TLS_KEY");
	expect(() => readConfig({ TRUST_PROXY: "yes" })).toThrow("TRUST_PROXY: must be");
	expect(() => readConfig({ ROUTING_URL: "http://user:secret@127.0.0.1" })).toThrow("ROUTING_URL: cannot");
	expect(readConfig({ PORT: "" })).toMatchObject({ PORT: 4000, HOST: "127.0.0.1" });
});

test.each([
	[{}, true],
	[{ HOST: "::1" }, true],
	[{ HOST: "0.0.0.0" }, false],
	[{ HOST: "127.0.0.1.example.com" }, false],
	[{ HOST: "0.0.0.0", TRUST_PROXY: "false" }, false],
	[{ HOST: "0.0.0.0", TRUST_PROXY: "1" }, true],
	[{ HOST: "0.0.0.0", TRUST_PROXY: "loopback, 10.0.0.0/8,::1" }, true],
	[{ HOST: "0.0.0.0", TLS_CERT: "cert.pem", TLS_KEY: "key.pem" }, true],
])("%j may be served: %s", (settings, isAllowed) => {
	const check = expect(() => requireEncryption(readConfig(settings)));
	(isAllowed ? check.not : check).toThrow("plain HTTP");
});

test.each([
	["https://console.example.com", true],
	["http://localhost:4000", true],
	["http://console.example.com", false],
	["HTTP://localhost.example.com", false],
	["http://localhost@example.com", false],
])("a release of the app may use %s: %s", (address, isAllowed) => {
	expect(serverAddressProblem(address, true) === null).toBe(isAllowed);
});
