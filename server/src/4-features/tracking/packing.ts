import { promisify } from "node:util";
import { deflateRaw, inflateRaw } from "node:zlib";

import type { Fix } from "@bus-console/domain/tracking/fix";

export interface StoredFix extends Fix {
	isJump: boolean;
}

/** A millionth of a degree is about 11 cm. */
const PER_DEGREE = 1e6;
const PER_KMH = 10;
const UNKNOWN_SPEED = -1;

const [deflate, inflate] = [promisify(deflateRaw), promisify(inflateRaw)];

const toSteps = (values: number[]): number[] =>
	values.map((value, index) => value - (values[index - 1] ?? 0));

const fromSteps = (steps: number[]): number[] => {
	let value = 0;
	return steps.map((step) => (value += step));
};

/** Each field as a column of differences, which deflate to under 10 bytes a fix. */
export const packTrail = (fixes: StoredFix[]): Promise<Buffer> =>
	deflate(
		JSON.stringify([
			toSteps(fixes.map(({ at }) => at)),
			toSteps(fixes.map(({ lat }) => Math.round(lat * PER_DEGREE))),
			toSteps(fixes.map(({ lng }) => Math.round(lng * PER_DEGREE))),
			fixes.map(({ speedKmh }) => (speedKmh === null ? UNKNOWN_SPEED : Math.round(speedKmh * PER_KMH))),
			fixes.map(({ isJump }) => Number(isJump)),
			fixes.map(({ fromBox = false }) => Number(fromBox)),
		]),
	);

export const unpackTrail = async (packed: Buffer): Promise<StoredFix[]> => {
	const [at, lat, lng, speeds, jumps, boxes] = JSON.parse((await inflate(packed)).toString()) as number[][];
	const [lats, lngs] = [fromSteps(lat!), fromSteps(lng!)];
	return fromSteps(at!).map((time, index) => ({
		at: time,
		lat: lats[index]! / PER_DEGREE,
		lng: lngs[index]! / PER_DEGREE,
		speedKmh: speeds![index] === UNKNOWN_SPEED ? null : speeds![index]! / PER_KMH,
		isJump: jumps![index] === 1,
		// Release 0.2.0 packed no such column.
		fromBox: boxes?.[index] === 1,
	}));
};
