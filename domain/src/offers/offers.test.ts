import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { DAY, HOUR, MINUTE } from "../calendar";
import { fieldErrorsOf } from "../contract/errors";
import { offerInput, type TermsInput } from "../contract/offers";
import { describeOffer, describeThresholds, describeRival } from "./describe";
import { whyNeverApplies } from "./preview";
import { bestOffer, discountedFare } from "./price";
import { NOTHING_REPLAYED, replayResult, replayTrip } from "./replay";
import { standingOf } from "./standing";
import { fillFrom, startingPoints } from "./starting-points";
import { type OfferedTrip, seatsAtStart, seatsAtStop, stepSwitch } from "./switches";
import { type NamedTerms, termsOf, termsView } from "./terms";

const DEPART = Date.parse("2027-03-12T21:30:00+05:30");
const SEASON = { validFrom: "2027-03-01", validTo: "2027-03-31" };
const LAST_MINUTE = {
	type: "last_minute",
	value: 20,
	windowHours: 12,
	startOccPct: 40,
	stopOccPct: 70,
} as const;
const ADVANCE = { type: "advance_booking", value: 10, windowHours: 48, stopOccPct: 30 } as const;

const offer = (fields: Partial<TermsInput>, id = "a"): NamedTerms => ({
	...termsOf({ type: "percent", value: 10, ...SEASON, ...fields }),
	id,
	name: id,
	setting: "active",
});
const trip = (fields: Partial<OfferedTrip> = {}): OfferedTrip => ({
	routeId: "r",
	departAt: DEPART,
	travelDate: "2027-03-12",
	state: "scheduled",
	seats: 40,
	seatsSold: 0,
	baseFare: 1000_00,
	fareSetByHand: false,
	demandSteps: [],
	isFestival: false,
	switches: {},
	pausedOfferIds: [],
	...fields,
});

describe("the switch", () => {
	const walk = (terms: NamedTerms, seats: number, sales: number[]) => {
		let isOn: boolean | undefined;
		return sales.map((seatsSold) => (isOn = stepSwitch(terms, { seats, seatsSold }, isOn)));
	};

	test("check 5: on at 68%, off at 70.5%", () => {
		expect(walk(offer(LAST_MINUTE), 200, [80, 136, 141])).toEqual([true, true, false]);
	});

	test("Last Minute begins off, and between the thresholds stays as it was", () => {
		expect(walk(offer(LAST_MINUTE), 100, [55, 41, 40, 69, 70, 41, 40])).toEqual([
			false,
			false,
			true,
			true,
			false,
			false,
			true,
		]);
	});

	test("Advance Booking begins on, and comes back only if it has a start", () => {
		expect(walk(offer(ADVANCE), 100, [29, 30, 0])).toEqual([true, false, false]);
		expect(walk(offer({ ...ADVANCE, startOccPct: 10 }), 100, [29, 30, 11, 10])).toEqual([
			true,
			false,
			false,
			true,
		]);
	});

	test("the seats named for a threshold are exactly where it switches", () => {
		for (let seats = 1; seats <= 60; seats++) {
			for (let percent = 1; percent < 100; percent++) {
				const [stop, start] = [seatsAtStop(percent, seats), seatsAtStart(percent, seats)];
				const stops = offer({ ...ADVANCE, stopOccPct: percent });
				const starts = offer({ ...LAST_MINUTE, startOccPct: percent, stopOccPct: 100 });
				expect([...walk(stops, seats, [stop - 1, stop]), ...walk(starts, seats, [start + 1, start])]).toEqual(
					[true, false, false, true],
				);
			}
		}
	});
});

describe("the price", () => {
	const fareWith = (fields: Partial<TermsInput>, fare: number, baseFare = fare) =>
		discountedFare(offer(fields).discount, fare, baseFare);

	test("rounds half up, keeps to its cap and never falls below ₹1", () => {
		expect(fareWith({ value: 15 }, 10_50)).toBe(8_93);
		expect(fareWith({ value: 33.33 }, 1000_00)).toBe(666_70);
		expect(fareWith({ value: 50, maxDiscount: 200 }, 1000_00)).toBe(800_00);
		expect(fareWith({ value: 100 }, 1000_00)).toBe(1_00);
		expect(fareWith({ type: "flat", value: 5000 }, 1000_00)).toBe(1_00);
	});

	test("scales flat values and caps with a part-route fare", () => {
		expect(fareWith({ type: "flat", value: 100 }, 400_00, 1000_00)).toBe(360_00);
		expect(fareWith({ value: 50, maxDiscount: 200 }, 400_00, 1000_00)).toBe(320_00);
	});

	test("is whole paise from ₹1 to the fare, for any terms", () => {
		const paise = fc.integer({ min: 1_00, max: 1_00_000_00 });
		fc.assert(
			fc.property(
				paise,
				paise,
				paise,
				fc.integer({ min: 1, max: 100_00 }),
				fc.boolean(),
				(a, b, amount, hundredths, isFlat) => {
					const terms = isFlat
						? ({ type: "flat", value: amount / 100 } as const)
						: { value: hundredths / 100, maxDiscount: amount / 100 };
					const fare = fareWith(terms, Math.min(a, b), Math.max(a, b));
					expect(Number.isInteger(fare) && fare >= 1_00 && fare <= Math.min(a, b)).toBe(true);
				},
			),
			{ seed: 4, numRuns: 500 },
		);
	});

	test("takes the lowest fare that suits the passenger, and the older offer of a tie", () => {
		const offers = [
			offer({ value: 10 }, "older"),
			offer({ type: "flat", value: 100 }, "newer"),
			offer({ value: 15, segment: "senior" }, "senior"),
		];
		const winner = (segment: "all" | "senior" | "student", fare = 1000_00) =>
			bestOffer(offers, trip(), { segment, fare }, DEPART - DAY)?.offer.id;
		expect([winner("all"), winner("student"), winner("senior"), winner("all", 1_00)]).toEqual([
			"older",
			"older",
			"senior",
			undefined,
		]);
	});
});

describe("the words", () => {
	test.each([
		[LAST_MINUTE, { seatsSold: 25, switches: { a: true } }, HOUR, "On: stops in 3 seats"],
		[LAST_MINUTE, { seatsSold: 22 }, HOUR, "Off: too full at 55% sold; it needs 40% or less"],
		[LAST_MINUTE, { seatsSold: 29 }, HOUR, "Stopped: 72.5% sold, stops at 70%"],
		[LAST_MINUTE, {}, 18 * HOUR, "Window opens in 6 h"],
		[LAST_MINUTE, {}, 12 * HOUR + 1, "Window opens in 1 min"],
		[LAST_MINUTE, {}, 5 * DAY + 12 * HOUR, "Window opens in 5 days"],
		[LAST_MINUTE, {}, -MINUTE, "Window has closed"],
		[LAST_MINUTE, { pausedOfferIds: ["a"] }, HOUR, "Paused for this trip"],
		[ADVANCE, { seatsSold: 2, switches: { a: false } }, 3 * DAY, "Stopped: it reached 30% earlier"],
	])("reason %#", (terms, load, ahead, reason) => {
		expect(standingOf(offer(terms), [], trip(load as Partial<OfferedTrip>), DEPART - ahead).reason).toBe(
			reason,
		);
	});

	test("one sentence says what an offer will do", () => {
		const labelOf = (id: string) => (id === "r" ? "Pune – Goa" : undefined);
		expect(describeOffer(offer({ ...LAST_MINUTE, routeIds: ["r"] }), labelOf)).toBe(
			"Every passenger gets 20% off on Pune – Goa, for travel from 1 Mar to 31 Mar 2027, within 12 hours of departure, on a bus that is 40% sold or less, until it reaches 70%.",
		);
		expect(
			describeOffer(
				offer({ segment: "senior", maxDiscount: 200, weekdays: [0, 6], blackoutDates: ["2027-03-21"] }),
				labelOf,
			),
		).toBe(
			"Senior citizens get 10% off (up to ₹200 a seat) on every route, for travel on Saturdays and Sundays from 1 Mar to 31 Mar 2027 except 21 Mar.",
		);
		expect(describeThresholds(LAST_MINUTE, 36)).toBe(
			"On a 36-seat bus it starts at 14 seats sold or fewer, and stops at 26 seats sold.",
		);
	});

	test("an offer that can never apply says why", () => {
		const why = (fields: Partial<TermsInput>) => whyNeverApplies(offer(fields), DEPART);
		expect(why({})).toBeUndefined();
		expect(why({ validTo: "2027-03-11" })).toMatch("season is over");
		expect(why({ ...ADVANCE, stopOccPct: 0 })).toMatch("stops at 0%");
		expect(why({ ...ADVANCE, validTo: "2027-03-13" })).toMatch("too late");
		expect(why({ validTo: "2027-03-14", weekdays: [0, 1], blackoutDates: ["2027-03-14"] })).toMatch("no day");
	});
});

describe("the input", () => {
	test("misordered thresholds are named even while other fields are empty", () => {
		const { error } = offerInput.safeParse({
			...LAST_MINUTE,
			name: "",
			value: null,
			startOccPct: 80,
			stopOccPct: 50,
		});
		expect(fieldErrorsOf(error!)).toMatchObject({
			startOccPct: "Start must be below stop",
			name: "This is required",
		});
	});

	test("every starting point is valid, can apply, and survives being stored", () => {
		for (const point of startingPoints("2027-03-12")) {
			const terms = termsOf(offerInput.parse(point));
			expect(whyNeverApplies(terms, DEPART)).toBeUndefined();
			expect(termsOf(termsView(terms))).toEqual(terms);
		}
	});
});

test("a replay follows bookings and cancellations in their order, and counts only what other offers did not give", () => {
	const booked = (hoursAhead: number, seats: number, fields = {}) => ({
		bookedAt: DEPART - hoursAhead * HOUR,
		cancelledAt: null,
		seats,
		segment: "all" as const,
		wholeWay: 1000_00,
		fare: 1000_00,
		fareToBeat: 1000_00,
		...fields,
	});
	const bookings = [
		booked(900, 10),
		booked(30, 10, { cancelledAt: DEPART - 10 * HOUR }),
		booked(11, 2), // Half full, so the offer is waiting.
		booked(9, 10, { fareToBeat: 900_00 }),
		booked(8, 8), // Crosses the stop.
		booked(7, 1),
	];
	const nextYear = offer({ ...LAST_MINUTE, validFrom: "2028-01-01", validTo: "2028-01-31" });
	expect(
		replayResult(
			replayTrip(
				NOTHING_REPLAYED,
				nextYear,
				{ ...trip({ state: "completed" }), bookings },
				DEPART - 30 * DAY,
			),
		),
	).toEqual({
		seatsSold: 21,
		seatsDiscounted: 18,
		discountGiven: 2600,
		extraSeatsToBreakEven: 4,
		tripsReached: 1,
		finishedOccPct: 77.5,
	});
});

test("a tie is not called a defeat", () => {
	const beatenBy = { id: "older", name: "Early bird", fare: 900 };
	expect(describeRival({ beatenBy, offerFare: 950 })).toBe("Beaten by Early bird, at ₹900");
	expect(describeRival({ beatenBy, offerFare: 900 })).toMatch(/^Early bird gives the same fare/);
});

test("a starting point keeps what was typed, and names what it cannot keep", () => {
	const [tonight, , , festival] = startingPoints("2027-03-10");
	const form = { ...SEASON, name: "Mine", type: "flat", value: 80 } as const;
	const { filled, lost } = fillFrom(tonight!, form, ["name", "value", "validTo"]);
	expect([{ ...form, ...filled }, lost]).toMatchObject([
		{
			name: "Mine",
			type: "last_minute",
			value: 80,
			valueKind: "flat",
			validTo: SEASON.validTo,
			skipFestivalDays: true,
		},
		[],
	]);
	expect(fillFrom(festival!, { ...form, ...LAST_MINUTE }, ["name", "value", "stopOccPct"])).toMatchObject({
		filled: { type: "flat", value: 100, stopOccPct: null },
		lost: ["value", "stopOccPct"],
	});
});
