import { dirname, relative, resolve, sep } from "node:path";

/** Every folder of the server, lowest first. A file may import only from its own folder and those before it. */
const FOLDERS = [
	"migration-steps",
	"platform",
	"platform/database",
	"platform/backup",
	"platform/runtime",
	"platform/access",
	"platform/http",
	"1-records/tables",
	"1-records/queries",
	"2-pricing",
	"3-trip-changes",
	...[
		"cities",
		"places",
		"photos",
		"notices",
		"members",
		"auth",
		"operators",
		"fares",
		"pace",
		"offers",
		"tracking",
		"trackers",
		"trips",
		"buses",
		"routes",
		"bookings",
		"links",
		"reviews",
		"channel",
		"campaigns",
		"insights",
		"invoices",
		"reports",
		"dashboard",
		"deletion",
		"clock",
		"system",
		"writes",
	].map((feature) => `4-features/${feature}`),
	"4-features",
	"",
	"commands",
	"stand-in/sample",
	"stand-in",
];

const SOURCE = resolve(import.meta.dirname, "../server/src");
const nameOf = (path) => relative(SOURCE, path).replaceAll(sep, "/");

/** An ESLint rule. */
export const serverFloors = {
	create: (context) => {
		const folder = dirname(context.filename);
		const own = FOLDERS.indexOf(nameOf(folder));
		const check = ({ source }) => {
			if (!source?.value?.startsWith(".")) return;
			const path = resolve(folder, source.value);
			const target = nameOf(dirname(path));
			const place = FOLDERS.indexOf(target);
			if (place < 0 || place > own)
				context.report({
					node: source,
					message: `"${target}" is not below this folder in scripts/server-floors.mjs.`,
				});
		};
		return {
			ImportDeclaration: check,
			ImportExpression: check,
			ExportNamedDeclaration: check,
			ExportAllDeclaration: check,
		};
	},
};
