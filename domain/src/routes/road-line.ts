import CheapRuler from "cheap-ruler";

import { MAX_ROAD_POINTS } from "../contract/routes";
import type { RoadLine } from "../geo";

/** Well inside the error of a phone's position. */
const TOLERANCE_METRES = 10;

// Douglas-Peucker, with a list in place of recursion.
const simplify = (line: RoadLine, toleranceMetres: number): RoadLine => {
	const ruler = new CheapRuler(line[0]?.[1] ?? 0, "meters");
	const kept = new Set([0, line.length - 1]);
	const spans: [number, number][] = [[0, line.length - 1]];
	for (const [first, last] of spans) {
		let farthest = { index: 0, metres: toleranceMetres };
		for (let index = first + 1; index < last; index++) {
			const metres = ruler.pointToSegmentDistance(line[index]!, line[first]!, line[last]!);
			if (metres > farthest.metres) farthest = { index, metres };
		}
		if (farthest.index === 0) continue;
		kept.add(farthest.index);
		spans.push([first, farthest.index], [farthest.index, last]);
	}
	return line.filter((_, index) => kept.has(index));
};

/** The same road in few enough points to store, send and draw. */
export const thinRoadLine = (line: RoadLine, toleranceMetres = TOLERANCE_METRES): RoadLine => {
	const thinned = simplify(line, toleranceMetres);
	return thinned.length > MAX_ROAD_POINTS ? thinRoadLine(thinned, toleranceMetres * 2) : thinned;
};
