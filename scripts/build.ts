import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzipSync } from "node:zlib";

import { build } from "esbuild";

const WEB_DIR = "dist/web";
const WEB_STAMP = "dist/web.stamp";
const WEB_SOURCES = [
	"domain/src",
	"mobile/src",
	"mobile/public",
	"mobile/index.ts",
	"mobile/app.config.ts",
	"mobile/metro.config.js",
	"package-lock.json",
	"scripts/build.ts",
];

const filesUnder = (path: string): string[] =>
	statSync(path).isDirectory()
		? readdirSync(path)
				.sort()
				.flatMap((name) => filesUnder(join(path, name)))
		: [path];

const fingerprint = (paths: string[]): string =>
	paths
		.flatMap(filesUnder)
		.filter((file) => !/\.test\.|[\\/]testing[\\/]/.test(file))
		.reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash("sha256"))
		.digest("hex");

const buildServer = async (): Promise<void> => {
	for (const name of existsSync("dist") ? readdirSync("dist") : [])
		if (name.endsWith(".js")) rmSync(join("dist", name));
	await build({
		entryPoints: { cli: "server/src/commands/cli.ts", demo: "server/src/stand-in/main.ts" },
		outdir: "dist",
		bundle: true,
		splitting: true,
		platform: "node",
		format: "esm",
		target: "node20",
		define: { BUNDLED: "true" },
		external: Object.keys(JSON.parse(readFileSync("package.json", "utf8")).dependencies),
	});
};

/** The page comes from the network when there is one, so an upgrade shows on the next load. */
const addServiceWorker = async (name: string, scripts: string): Promise<void> => {
	const { generateSW } = await import("workbox-build");
	await generateSW({
		globDirectory: WEB_DIR,
		globPatterns: ["**/*.{html,css,ttf,png,ico}", `_expo/**/${scripts}.js`],
		globIgnores: [],
		directoryIndex: null,
		dontCacheBustURLsMatching: /[\da-f]{32}/,
		maximumFileSizeToCacheInBytes: 8_000_000,
		swDest: join(WEB_DIR, name),
		inlineWorkboxRuntime: true,
		sourcemap: false,
		skipWaiting: true,
		clientsClaim: true,
		runtimeCaching: [
			{
				urlPattern: ({ request, url }) => request.mode === "navigate" && !url.pathname.startsWith("/t/"),
				handler: "NetworkOnly",
				options: { precacheFallback: { fallbackURL: "index.html" } },
			},
		],
	});
};

/** After the service worker, which is for the console alone. */
const buildPassengerPage = async (): Promise<void> => {
	await build({
		entryPoints: ["mobile/src/passenger/page.ts", "mobile/src/passenger/index.html"],
		outdir: join(WEB_DIR, "passenger"),
		loader: { ".html": "copy", ".png": "empty" },
		bundle: true,
		splitting: true,
		minify: true,
		format: "esm",
		target: ["chrome86", "safari14.1"],
	});
};

const precompress = async (file: string): Promise<void> => {
	const content = readFileSync(file);
	writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
	writeFileSync(`${file}.br`, await promisify(brotliCompress)(content));
};

const buildWeb = async (): Promise<void> => {
	console.log("Building the web console. The first time takes a minute or two.");
	rmSync(WEB_DIR, { recursive: true, force: true });
	execSync(`npx expo export --platform web --output-dir ../${WEB_DIR}`, {
		cwd: "mobile",
		stdio: ["ignore", "ignore", "inherit"],
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
	});
	await addServiceWorker("service-worker.js", "*");
	// The two-letter names are the languages.
	await addServiceWorker("driver-worker.js", "{index,__*,driver,??}-*");
	await buildPassengerPage();
	await Promise.all(
		filesUnder(WEB_DIR)
			.filter((name) => /\.(js|css|ttf|ico)$/.test(name))
			.map(precompress),
	);
};

await buildServer();
const stamp = fingerprint(WEB_SOURCES);
if (!existsSync(WEB_STAMP) || !existsSync(WEB_DIR) || readFileSync(WEB_STAMP, "utf8") !== stamp) {
	rmSync(WEB_STAMP, { force: true });
	await buildWeb();
	writeFileSync(WEB_STAMP, stamp);
}
