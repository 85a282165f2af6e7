import { cityEndpoints } from "@bus-console/domain/contract/cities";
import { routeEndpoints } from "@bus-console/domain/contract/routes";
import { stopEndpoints } from "@bus-console/domain/contract/stops";
import { greatCircleKm } from "@bus-console/domain/geo";
import { LOCALITIES } from "@bus-console/domain/places/everyday-names";
import { listedName } from "@bus-console/domain/places/renamed-towns";
import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";

import { towns } from "../../1-records/queries/towns";
import { HYDERABAD_ROUTE } from "../../testing/company";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { admin } = await server.newCompany();
const parse = (body: string, query = {}) => admin.call(stopEndpoints.parse, { body, query });
const search = async (q: string, near?: string, client = admin) =>
	(await client.call(stopEndpoints.places, { query: { q, near } })).items;

test.each([
	["Virudhunagar", "Virudhunagar"],
	["Virudunagar", "Virudhunagar"],
	["Aruppukottai", "Aruppukottai"],
	["Hydrabad", "Hyderabad"],
	["Bangalore (via Hosur)", "Bengaluru"],
	["बेंगलुरु", "Bengaluru"],
	["कानपुर", "Kanpur"],
	["சென்னை", "Chennai"],
	["విజయవాడ", "Vijayawada"],
	["Ramanagara", "Ramanagara"],
	["Closepet", "Ramanagara"],
	["Tellicherry", "Thalassery"],
	["Sholapur", "Solapur"],
	["beng", "Bengaluru"],
])("the town typed as %s is %s", async (q, name) => {
	expect((await admin.call(cityEndpoints.search, { query: { q } })).items[0]?.name).toBe(name);
});

test.each([
	["Madiwala", 12.922, 77.621, "Bengaluru"],
	["Majestic", 12.977, 77.571, "Bengaluru"],
	["CMBT", 13.069, 80.205, "Chennai"],
	["mgbs", 17.377, 78.486, "Hyderabad"],
	["கோயம்பேடு", 13.069, 80.205, "Chennai"],
	["Hebbal (under the flyover)", 13.041, 77.59, "Bengaluru"],
	["Gooty Toll Plaza", 15.118, 77.638, "Gooty"],
	["7J4VWJF8+2X", 12.9226, 77.6174, "Bengaluru"],
	["WJF8+2X Bengaluru, Karnataka 560068", 12.9226, 77.6174, "Bengaluru"],
])("%s is suggested first", async (q, lat, lng, city) => {
	const [first] = await search(q);
	expect([greatCircleKm(first!, { lat, lng }) < 0.3, first!.city]).toEqual([true, city]);
});

test("of like names, the one nearest the way is first", async () => {
	expect((await search("Gandhi Nagar", "13.05,80.25"))[0]?.city).toBe("Chennai");
	expect((await search("Aurangabad", "25.3,83;23.8,86.4"))[0]?.detail).toBe("Bihar");
	expect((await search("anant", "12.97,77.59;17.38,78.46"))[0]?.name).toBe("Anantapur");
});

test("a company's own stops come first, follow its edits, and are nobody else's", async () => {
	const company = await server.newCompany();
	expect((await search("Kurnool", undefined, company.admin))[0]?.source).toBe("town");
	const { id, stops } = await company.addRoute();
	expect((await search("Kurnul", undefined, company.admin))[0]).toMatchObject({
		source: "stop",
		detail: "Bengaluru – Hyderabad",
	});
	expect((await search("Kurnool"))[0]?.source).toBe("town");
	await company.admin.call(routeEndpoints.update, {
		id,
		body: { stops: stops.map((stop) => ({ ...stop, approximate: true })) },
	});
	expect((await search("Kurnool", undefined, company.admin))[0]?.source).toBe("town");
});

test.each([
	["Varanasi\nAurangabad\nDhanbad", "Bihar"],
	["Pune\nAurangabad\nNagpur", "Maharashtra"],
])("in the list %j, Aurangabad is in %s", async (list, state) => {
	expect((await parse(list)).stops[1]?.suggestion?.detail).toBe(state);
});

test.each([
	["Paldi 9 pm\nNadiad 11 pm\nVapi 5 am\nSion 8:30 am", "Ahmedabad", "Mumbai"],
	["Esplanade 19:00\nKrishnanagar 22:30\nMalda 03:30", "Kolkata", "Malda"],
	["Kilambakkam 21:00\nTrichy 02:30\nNellai 07:00\nNagercoil Vadasery 08:30", "Chennai", "Nagercoil"],
])("the list %j runs from %s to %s, though an end is placed only by its city", async (list, from, to) => {
	const { origin, destination, stops } = await parse(list);
	expect([origin?.name, destination?.name, stops.at(-1)?.approximate]).toEqual([from, to, true]);
});

test("an end that no list has is a city of its own, put straight on by its time", async () => {
	const { stops } = await parse("Majestic 20:30\nHassan 01:20\nUjire 04:30\nDharmasthala 05:00");
	expect(stops.map(({ city, kind }) => `${city} ${kind}`)).toEqual([
		"Bengaluru pickup",
		"Hassan both",
		"Dharmasthala drop",
		"Dharmasthala drop",
	]);
	expect(stops[2]?.suggestion).toBeUndefined();

	const lastOf = async (list: typeof stops) =>
		(await admin.call(stopEndpoints.locate, { body: { destination: "Sri Kshetra", stops: list } })).stops.at(
			-1,
		)!;
	const last = await lastOf(stops.map((stop) => ({ ...stop, city: "" })));
	expect(last).toMatchObject({ city: "Sri Kshetra", approximate: true, isUnknown: false });
	expect(greatCircleKm(last, { lat: 12.95, lng: 75.38 })).toBeLessThan(40);
	const pinned = { ...stops[3]!, lat: 12.95, lng: 75.38, city: "" };
	expect((await lastOf([stops[0]!, pinned])).city).toBe("Sri Kshetra");
	// One known stop shows no direction.
	expect((await lastOf([stops[0]!, { ...stops[3]!, city: "" }])).isUnknown).toBe(true);
});

test("a town just before an unlisted end still picks up", async () => {
	const { stops } = await parse("Majestic 21:00\nHosur 22:00\nOur Ashram 23:00", { destination: "Ashram" });
	expect(stops.map(({ city, kind }) => `${city} ${kind}`).slice(1)).toEqual(["Hosur both", "Ashram drop"]);
});

test("Gorakhpur is the city, not the village in Haryana", async () => {
	const { items } = await admin.call(cityEndpoints.search, { query: { q: "Gorakhpur" } });
	expect(items[0]?.state).toBe("Uttar Pradesh");
});

test("every renamed town and every city with localities is one town of the list", () => {
	const keys = towns().all.map(({ name, state }) => `${name}|${state}`);
	const renamed = towns().all.filter((town) => listedName(town) !== town.name);
	const wanted = [...Object.keys(LOCALITIES), ...renamed.map(({ name, state }) => `${name}|${state}`)];
	expect(wanted.filter((key) => keys.filter((other) => other === key).length !== 1)).toEqual([]);
});

test("a table under the operator's own headers is read and placed whole", async () => {
	const table = await parse(
		"Bangalore to Hyderabad night service\n\nBoarding / Dropping Point\tBus Time\tNearest Landmark\nMadiwala\t8:30 PM\tPolice station\nHebbal\t9:40 PM\tUnder the flyover\nKurnool\t3:20 AM\tBypass\nAmeerpet\t7:20 AM\tMetro pillar 1045",
	);
	expect(table).toMatchObject({
		departure: "20:30",
		problems: [],
		origin: { name: "Bengaluru" },
		destination: { name: "Hyderabad" },
	});
	expect(
		table.stops.map((stop) => [
			stop.offsetMin,
			stop.landmark,
			stop.city,
			stop.kind,
			stop.approximate,
			stop.lat?.toFixed(1),
		]),
	).toEqual([
		[0, "Police station", "Bengaluru", "pickup", false, "12.9"],
		[70, "Under the flyover", "Bengaluru", "pickup", false, "13.0"],
		[410, "Bypass", "Kurnool", "both", true, "15.8"],
		[650, "Metro pillar 1045", "Hyderabad", "drop", false, "17.4"],
	]);
});

test("a doubtful name is offered and not taken, and an unknown one stays in its city", async () => {
	const list =
		"Koyambedu 21:00\nOur Office 21:10\nGuindy 21:30\nChrompet 21:50\nTambaram 22:00\nSalem 04:00\nGandhi Nagar 07:00";
	const { stops } = await parse(list, { destination: "Coimbatore" });
	expect(stops[1]).toMatchObject({ lat: null, approximate: true, city: "Chennai", kind: "pickup" });
	expect(stops[3]).toMatchObject({ lat: null, suggestion: { name: "Chromepet" } });
	expect(stops[6]).toMatchObject({ lat: null, city: "Coimbatore" });

	const located = await admin.call(stopEndpoints.locate, {
		body: { stops, origin: "Madras", destination: "Coimbatur" },
	});
	expect([located.origin?.name, located.destination?.name]).toEqual(["Chennai", "Coimbatore"]);
	expect(located.stops.map(({ isGuess }) => isGuess)).toEqual([false, true, false, true, false, false, true]);
	expect(greatCircleKm(located.stops[1]!, located.stops[0]!)).toBeLessThan(3);
});

test.each([
	[
		"Majestic\nHebbal\nAnantapur\nKurnool Bellary Chowrasta\nJadcherla\nMGBS",
		"Bengaluru Bengaluru Anantapur Kurnool Jadcherla Hyderabad",
	],
	[
		"Borivali 19:00\nAndheri 19:30\nSion 20:15\nKalamboli 21:10\nLonavala 22:45\nKatraj 00:30\nSatara 02:30",
		"Mumbai Mumbai Mumbai Mumbai Lonavala Pune Satara",
	],
	["Madurai 21:00\nGandhi Nagar 21:10\nDindigul 22:30", "Madurai Madurai Dindigul"],
	["Madiwala 20:30\nHebbal 21:40\nKurnool 00:00\nAmeerpet 07:20", "Bengaluru Bengaluru Kurnool Hyderabad"],
	["Delhi\nHyderabad", "Delhi Hyderabad"],
	["Kashmere Gate ISBT 21:00\nKarnal Bypass 21:50\nPanipat 23:15\nKulu 09:00", "Delhi Delhi Panipat Kullu"],
	[
		"Dindigul 04:00\nPeriyakulam 05:10\nTheni 05:35\nBodinayakkanur 06:00\nMunnar 08:30",
		"Dindigul Periyakulam Theni Bodinayakkanur Munnar",
	],
	["Gandhinagar 21:00\nKoyambedu 21:40\nVellore 00:30", "Chennai Chennai Vellore"],
	["Nagpur 21:00\nBhandara 22:20\nRaipur 03:00", "Nagpur Bhandara Raipur"],
	["Esplanade 21:00\nKoyambedu 21:40\nVellore 00:30", "Chennai Chennai Vellore"],
])("the stops %j are in %s, whatever namesakes lie elsewhere", async (list, cities) => {
	expect((await parse(list)).stops.map(({ city }) => city).join(" ")).toBe(cities);
});

test.each([
	["Majestic 9:30 am\nHebbal 10 pm\nKurnool 3:50 am\nMGBS 7 am", [2]],
	["Majestic 9:30 pm\nHebbal 10 am\nKurnool 3:50 am\nMGBS 7 am", [2, 3]],
	["Majestic 9:30 pm\nMGBS 7 pm +1", [2]],
	["Bengaluru 5 pm\nMumbai 11 am", []],
])("am for pm is pointed out, and a long run is not: %j", async (list, rows) => {
	const message = expect.stringContaining("Check am and pm");
	expect((await parse(list)).problems).toMatchObject(rows.map((row) => ({ row, message })));
});

test("the list of the way out is questioned on the way back", async () => {
	const list = "Majestic 21:00\nKurnool 03:00\nMGBS 07:00";
	const { problems } = await parse(list, { origin: "Hyderabad", destination: "Bengaluru" });
	expect(problems.map(({ row, message }) => [row, /that (.*)\./.exec(message)?.[1]])).toEqual([
		[1, "starts in Bengaluru, not Hyderabad"],
		[3, "ends in Hyderabad, not Bengaluru"],
	]);
	expect((await parse(list, { origin: "Bengaluru", destination: "Hyderabad" })).problems).toEqual([]);
});

test("plus codes in a table are read, and a short one without its town is named", async () => {
	const { stops, problems } = await parse("Stop,Pin\nA,7J4VWJF8+2X\nB,WJF8+2X Bengaluru\nC,WJF8+2X");
	expect(stops.map(({ lat, lng }) => `${lat?.toFixed(4)} ${lng?.toFixed(4)}`).slice(0, 2)).toEqual(
		Array(2).fill("12.9226 77.6174"),
	);
	expect(problems).toMatchObject([{ row: 4, message: expect.stringContaining("needs its town") }]);
});

test("a table over 1 MB is refused by its size", async () => {
	const { body } = await admin.attempt(stopEndpoints.parse, { body: "Majestic 21:30\n".repeat(77_000) });
	expect(JSON.stringify(body)).toContain("larger than 1 MB");
});

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const workbookOf = (rows: string) => {
	const files = {
		"xl/workbook.xml": `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets><sheet name="Night" sheetId="1" r:id="a"/></sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="a" Type="${RELATIONS}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="b" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
		"xl/styles.xml": `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="20"/></cellXfs></styleSheet>`,
		"xl/worksheets/sheet1.xml": `<worksheet ${MAIN}><sheetData>${rows}</sheetData></worksheet>`,
	};
	const file = zipSync(Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])));
	return { body: { file: Buffer.from(file).toString("base64") } };
};
const stopRow = (row: number, name: string, dayShare: number) =>
	`<row r="${row}"><c r="A${row}" t="inlineStr"><is><t>${name}</t></is></c><c r="B${row}" s="1"><v>${dayShare}</v></c></row>`;

test("a workbook's times are clock times, and one that cannot be opened says why", async () => {
	const rows = stopRow(1, "Majestic", 0.895833333333333) + stopRow(2, "Kurnool", 0.163194444444444);
	const { items } = await admin.call(stopEndpoints.workbook, workbookOf(rows));
	expect(items).toEqual([{ name: "Night", text: "Majestic,21:30\r\nKurnool,03:55" }]);

	const refusalOf = async (request) =>
		(await admin.attempt(stopEndpoints.workbook, request)).body.fields.file;
	expect(await refusalOf({ body: { file: btoa("name,time") } })).toMatch(/cannot be opened/);
	expect(await refusalOf(workbookOf(`${rows}<row r="900000"><c r="XFD900000"><v>1</v></c></row>`))).toMatch(
		/too large/,
	);
}, 30_000);

test("a map's view gets a bounded, even spread of city stops", async () => {
	const query = { south: 12.9, north: 13, west: 77.55, east: 77.65 };
	const { items } = await admin.call(stopEndpoints.inView, { query });
	expect(items.length).toBeGreaterThan(200);
	expect(items.length).toBeLessThanOrEqual(400);
	expect(items.every(({ lat, lng }) => lat >= 12.9 && lat < 13 && lng >= 77.55 && lng < 77.65)).toBe(true);
});

test("a stop's city, halt and mark are filled in, kept while a program leaves them out, and renewed when it moves", async () => {
	const company = await server.newCompany();
	const [first, second, ...rest] = HYDERABAD_ROUTE.stops;
	const given = [
		{ ...first, city: "Bangalore" },
		{ ...second, haltMin: 20, approximate: true, city: "Our Junction" },
		...rest,
	];
	const { id } = await company.addRoute({ stops: given });
	const factsAfter = async (stops) =>
		(await company.admin.call(routeEndpoints.update, { id, body: { stops } })).stops.map(
			({ city, haltMin, approximate }) => `${city} ${haltMin} ${approximate}`,
		);
	expect(await factsAfter(HYDERABAD_ROUTE.stops)).toEqual([
		"Bengaluru 0 false",
		"Our Junction 20 true",
		"Kurnool 0 false",
		"Hyderabad 0 false",
	]);
	expect((await factsAfter([first, { ...second, lat: 15.1184, lng: 77.6378 }, ...rest]))[1]).toBe(
		"Gooty 20 false",
	);
	const back = await company.admin.call(routeEndpoints.makeReturn, { id });
	expect(back.stops.map(({ offsetMin, haltMin }) => [offsetMin, haltMin])).toEqual([
		[0, 0],
		[220, 0],
		[350, 20],
		[600, 0],
	]);
});
