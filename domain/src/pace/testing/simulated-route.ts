import { DAY, type Instant, instantOn } from "../../calendar";
import { curveOf, type Sale } from "../curve";
import type { FinishedTrip } from "../history";
import { sumOf } from "../statistics";

/** How a route's passengers behave. */
export interface Market {
	/** The usual demand, as a share of the bus. */
	load: number;
	/** Half of them book earlier than this. */
	medianLeadDays: number;
	/** The spread of the logarithm of demand: from trip to trip, in the last two days alone, and slowly over weeks. */
	tripSpread: number;
	lateSpread: number;
	seasonSpread: number;
	/** How far Friday and Sunday stand above midweek, as a share. */
	weekendLift: number;
	cancelShare: number;
	festivalShare: number;
}

/** A Last Minute offer on the trips of some days. While it is on, `lift` more people come. */
export interface SimulatedOffer {
	fromDay: number;
	windowHours: number;
	startOccPct: number;
	stopOccPct: number;
	lift: number;
}

export interface SimulatedTrip extends FinishedTrip {
	offerOnAt: Instant | undefined;
}

export type Random = () => number;

const SEATS = 40;
const FIRST_DEPARTURE = instantOn("2027-01-03", "21:30");
const WEEKEND_SHAPE = [0.7, -0.1, -0.6, -0.6, -0.3, 0.8, 0.1];
const PARTIES = [1, 1, 1, 1, 1, 2, 2, 2, 3, 4];
const MEAN_PARTY = 1.8;
const FESTIVAL_LIFT = 1.6;
const SEASON_DAYS = 21;
const LATE = 2 * DAY;

const normal = (random: Random): number =>
	Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

const factor = (random: Random, spread: number): number =>
	Math.exp(spread * normal(random) - spread ** 2 / 2);

const poisson = (random: Random, mean: number): number => {
	let count = 0;
	for (let time = -Math.log(1 - random()); time < mean; time -= Math.log(1 - random())) count++;
	return count;
};

/** The level of demand on each day, which wanders and takes about three weeks to forget. */
export const simulateSeason = (random: Random, { seasonSpread }: Market, days: number): number[] => {
	const memory = Math.exp(-1 / SEASON_DAYS);
	let level = normal(random);
	return Array.from({ length: days }, () => {
		level = memory * level + Math.sqrt(1 - memory ** 2) * normal(random);
		return Math.exp(seasonSpread * level);
	});
};

/** Parties come one at a time, and one that finds too few seats goes away. */
const simulateSales = (
	random: Random,
	market: Market,
	departAt: Instant,
	demand: number,
	offer: SimulatedOffer | undefined,
): { sales: Sale[]; offerOnAt: Instant | undefined } => {
	// Weibull with shape 0.8: most book late, and a few very early.
	const drawLead = (): number => market.medianLeadDays * DAY * (-Math.log2(1 - random())) ** 1.25;
	const leadsOf = (mean: number): number[] =>
		Array.from({ length: poisson(random, mean / MEAN_PARTY) }, drawLead);
	const leads = [
		...leadsOf(demand).filter((lead) => lead >= LATE),
		...leadsOf(demand * factor(random, market.lateSpread)).filter((lead) => lead < LATE),
	];
	const opensAt = offer ? departAt - (offer.windowHours * DAY) / 24 : Infinity;
	const comers = [
		...leads.map((lead) => ({ at: departAt - lead, needsOffer: false })),
		...leadsOf(demand * (offer?.lift ?? 0)).map((lead) => ({ at: departAt - lead, needsOffer: true })),
		...(offer ? [{ at: opensAt, needsOffer: undefined }] : []),
	].sort((a, b) => a.at - b.at);

	const sales: Sale[] = [];
	let [isOn, offerOnAt]: [boolean, Instant | undefined] = [false, undefined];
	for (const { at, needsOffer } of comers) {
		const sold = sumOf(sales, ([, cancelledAt, seats]) => ((cancelledAt ?? Infinity) > at ? seats : 0));
		if (offer && at >= opensAt) {
			isOn = sold * 100 < offer.stopOccPct * SEATS && (isOn || sold * 100 <= offer.startOccPct * SEATS);
			if (isOn) offerOnAt ??= at - 1;
		}
		const seats = PARTIES[Math.floor(random() * PARTIES.length)]!;
		if (needsOffer === undefined || (needsOffer && !isOn) || sold + seats > SEATS) continue;
		sales.push([
			at,
			random() < market.cancelShare ? at + (departAt - at) * Math.sqrt(random()) : null,
			seats,
		]);
	}
	return { sales, offerOnAt };
};

/** One bus a day, for each day of the `season`. */
export const simulateRoute = (
	random: Random,
	market: Market,
	season: number[],
	offer?: SimulatedOffer,
): SimulatedTrip[] =>
	season.map((level, day) => {
		const departAt = FIRST_DEPARTURE + day * DAY;
		const isFestival = random() < market.festivalShare;
		const demand =
			SEATS *
			market.load *
			level *
			(1 + market.weekendLift * WEEKEND_SHAPE[day % 7]!) *
			(isFestival ? FESTIVAL_LIFT : 1) *
			factor(random, market.tripSpread);
		const inSeason = offer && day >= offer.fromDay ? offer : undefined;
		const { sales, offerOnAt } = simulateSales(random, market, departAt, demand, inSeason);
		const curve = curveOf(departAt, sales);
		return { departAt, weekday: day % 7, isFestival, seats: SEATS, curve, offerOnAt };
	});

const PLAIN: Market = {
	load: 0.65,
	medianLeadDays: 3,
	tripSpread: 0.25,
	lateSpread: 0.1,
	seasonSpread: 0.08,
	weekendLift: 0.3,
	cancelShare: 0.08,
	festivalShare: 0.04,
};

export const MARKETS: Record<string, Market> = {
	Ordinary: PLAIN,
	"Books early": { ...PLAIN, medianLeadDays: 7 },
	"Books late": { ...PLAIN, medianLeadDays: 1.5 },
	"Steady demand": { ...PLAIN, tripSpread: 0.05, lateSpread: 0, seasonSpread: 0 },
	"Wild demand": { ...PLAIN, tripSpread: 0.45, lateSpread: 0.25, seasonSpread: 0.15 },
	"Often sold out": { ...PLAIN, load: 1.05 },
	"Half empty, many cancel": { ...PLAIN, load: 0.45, cancelShare: 0.2, weekendLift: 0.6 },
};

/** A market that nobody chose. */
export const drawMarket = (random: Random): Market => {
	const between = (least: number, most: number): number => least + (most - least) * random();
	return {
		load: between(0.4, 1.1),
		medianLeadDays: between(1.5, 8),
		tripSpread: between(0.05, 0.45),
		lateSpread: between(0, 0.3),
		seasonSpread: between(0, 0.15),
		weekendLift: between(0, 0.6),
		cancelShare: between(0, 0.2),
		festivalShare: between(0, 0.08),
	};
};
