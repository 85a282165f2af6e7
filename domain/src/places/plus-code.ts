import plusCodes from "pluscodes";

import type { LatLng } from "../geo";
import { PLUS_CODE, roundedPlace } from "../routes/typed-place";

/**
 * The place of a plus code in a text. A short code repeats every degree, so it needs the town that
 * follows it, which `findTown` is asked for, the last part of the address first.
 */
export const readPlusCode = (
	text: string,
	findTown: (name: string) => LatLng | undefined,
): LatLng | undefined => {
	const match = PLUS_CODE.exec(text);
	if (!match) return undefined;
	let code: string | null = match[0].toUpperCase();
	if (code.indexOf("+") < 8) {
		const address = text
			.slice(match.index + code.length)
			.replace(/\d{6}/, "")
			.split(",")
			.slice(-6);
		const withStates = address.slice(1).map((state, at) => `${address[at]},${state}`);
		const town = [...withStates.reverse(), ...address].map(findTown).find(Boolean);
		code = town ? plusCodes.expand(code, { latitude: town.lat, longitude: town.lng }) : null;
	}
	const area = code && plusCodes.decode(code);
	return area ? roundedPlace({ lat: area.latitude, lng: area.longitude }) : undefined;
};
