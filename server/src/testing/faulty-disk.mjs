// Loaded into a server process with --import. While the file FAULT_FILE names a fault, the disk shows it.
import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";

const MB = 1024 * 1024;
const real = { ...fs };
const fault = () => real.readFileSync(process.env.FAULT_FILE, "utf8");
const fail = (code) => {
	throw Object.assign(new Error(code), { code });
};
const paths = new Map();

fs.openSync = (path, ...rest) => {
	const descriptor = real.openSync(path, ...rest);
	paths.set(descriptor, String(path));
	return descriptor;
};
fs.statfsSync = (path) => {
	const freeMb = { low: 500, full: 10 }[fault()] ?? 50_000;
	return { ...real.statfsSync(path), bsize: MB, blocks: 100_000, bavail: freeMb };
};
fs.writeSync = (descriptor, ...rest) => {
	const folder = /database[\\/](pg_wal|base)[\\/]/.exec(paths.get(descriptor) ?? "")?.[1];
	if (folder && fault() === (folder === "base" ? "tables" : "log")) fail("ENOSPC");
	return real.writeSync(descriptor, ...rest);
};
fs.fsyncSync = (descriptor) => {
	if (fault() === "fsync") fail("EIO");
	if (fault() === "windows" && real.fstatSync(descriptor).isDirectory()) fail("EPERM");
	return real.fsyncSync(descriptor);
};
syncBuiltinESMExports();
