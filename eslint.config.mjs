import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

import { serverFloors } from "./scripts/server-floors.mjs";

const tests = ["**/*.test.*", "**/testing/**", "e2e/**"];

const forbidImports = (files, group, message, ignores = []) => ({
	files,
	ignores: [...tests, ...ignores],
	rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

const appLayer = (layer, above) =>
	forbidImports(
		[`mobile/src/${layer}/**`],
		["**/server/**", "@bus-console/server", ...above.map((name) => `@/${name}/**`), "../../*"],
		"Imports run navigation → scenes → layouts → components, and use @/ to leave a feature.",
	);

export default tseslint.config(
	{ ignores: ["**/dist/", "**/.expo/", ".cache/", "test-results/", "mobile/android/", "mobile/ios/"] },
	js.configs.recommended,
	tseslint.configs.recommended,
	{
		languageOptions: { globals: globals.node },
		rules: {
			eqeqeq: ["error", "smart"],
			"@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
			"@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
		},
	},
	{
		files: ["mobile/**"],
		plugins: { "react-hooks": reactHooks },
		rules: {
			"react-hooks/rules-of-hooks": "error",
			"react-hooks/exhaustive-deps": "error",
			// Metro loads assets, and Jest its mocks, through require.
			"@typescript-eslint/no-require-imports": "off",
		},
	},
	forbidImports(
		["domain/src/**"],
		["node:*", "react", "react-native", "**/server/**", "**/mobile/**"],
		"The domain is pure: no I/O and no React.",
	),
	{
		files: ["domain/src/**"],
		ignores: tests,
		rules: {
			"no-restricted-properties": [
				"error",
				{ object: "Date", property: "now", message: "Pass the time in." },
			],
		},
	},
	{
		files: ["server/src/**"],
		ignores: tests,
		plugins: { server: { rules: { floors: serverFloors } } },
		rules: { "server/floors": "error" },
	},
	{
		files: ["server/src/**"],
		ignores: [
			...tests,
			"server/src/3-trip-changes/**",
			"server/src/stand-in/sample/{history,ended-offer}.ts",
		],
		rules: {
			"no-restricted-syntax": [
				"error",
				...[
					"CallExpression[callee.property.name=/^(insert|update|delete)$/] > Identifier[name=/^(trips|bookings)$/]",
					"TemplateElement[value.raw=/(update|insert into|delete from) (trips|bookings)\\b/]",
				].map((selector) => ({
					selector,
					message: "Trips and bookings are written only through changeTrips.",
				})),
			],
		},
	},
	appLayer("navigation", []),
	appLayer("passenger", ["navigation", "scenes", "layouts", "store", "services"]),
	appLayer("scenes", ["navigation"]),
	appLayer("layouts", ["navigation", "scenes", "store"]),
	appLayer("components", ["navigation", "scenes", "layouts", "store"]),
	appLayer("store", ["navigation", "scenes", "layouts", "components"]),
	appLayer("services", ["navigation", "scenes", "layouts", "components"]),
);
