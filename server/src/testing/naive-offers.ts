import type { Offer } from "@bus-console/domain/contract/offers";

// The rules of offers, said again as plainly as possible and sharing no code with the product.

export type NaiveTerms = Omit<
	Offer,
	"id" | "createdAt" | "updatedAt" | "operatorId" | "name" | "archived" | "summary"
>;
type NaiveOffer = NaiveTerms & { id: string; isOn: Map<string, boolean>; pausedOn: Set<string> };
type NaiveTrip = {
	id: string;
	routeId: string;
	departAt: number;
	seats: number;
	seatsSold: number;
	fare: number;
};

const dateInIndia = new Intl.DateTimeFormat("en-CA", { timeZone: "Asia/Kolkata" }).format;

export class NaiveOffers {
	offers: NaiveOffer[] = [];
	trips: NaiveTrip[] = [];

	constructor(public now: number) {}

	addOffer(id: string, terms: NaiveTerms) {
		this.offers.push({ ...terms, id, isOn: new Map(), pausedOn: new Set() });
	}

	edit(offer: NaiveOffer, change: Partial<NaiveTerms>) {
		const control = () =>
			JSON.stringify([offer.startOccPct, offer.stopOccPct, offer.windowHours, offer.routeIds]);
		const before = control();
		Object.assign(offer, change);
		if (control() !== before) offer.isOn.clear();
	}

	covers(offer: NaiveOffer, trip: NaiveTrip) {
		const date = dateInIndia(trip.departAt);
		if (date < offer.validFrom || date > offer.validTo || offer.blackoutDates.includes(date)) return false;
		if (offer.weekdays.length > 0 && !offer.weekdays.includes(new Date(date).getUTCDay())) return false;
		return offer.routeIds.length === 0 || offer.routeIds.includes(trip.routeId);
	}

	isInWindow(offer: NaiveOffer, trip: NaiveTrip) {
		const hoursLeft = (trip.departAt - this.now) / 3_600_000;
		if (offer.type === "last_minute") return hoursLeft >= 0 && hoursLeft <= offer.windowHours!;
		return offer.type === "advance_booking" && hoursLeft > offer.windowHours!;
	}

	step() {
		for (const offer of this.offers) {
			for (const trip of this.trips) {
				if (offer.status === "draft" || !this.covers(offer, trip) || !this.isInWindow(offer, trip)) {
					offer.isOn.delete(trip.id);
					continue;
				}
				if (!offer.isOn.has(trip.id)) offer.isOn.set(trip.id, offer.type === "advance_booking");
				if (offer.startOccPct !== null && trip.seatsSold * 100 <= offer.startOccPct * trip.seats)
					offer.isOn.set(trip.id, true);
				if (trip.seatsSold * 100 >= offer.stopOccPct! * trip.seats) offer.isOn.set(trip.id, false);
			}
		}
	}

	status(offer: NaiveOffer) {
		if (dateInIndia(this.now) > offer.validTo) return "expired";
		if (offer.status !== "active") return offer.status;
		const switches = [...offer.isOn].filter(([tripId]) => !offer.pausedOn.has(tripId));
		return switches.length > 0 && switches.every(([, isOn]) => !isOn) ? "paused_auto" : "active";
	}

	inForce(trip: NaiveTrip) {
		return this.offers.filter(
			(offer) =>
				this.status(offer) === "active" &&
				this.covers(offer, trip) &&
				!offer.pausedOn.has(trip.id) &&
				(offer.type === "flat" || offer.type === "percent" || offer.isOn.get(trip.id)),
		);
	}

	price(trip: NaiveTrip, segment: string) {
		const hundredths = (value: number) => Math.round(value * 100);
		const full = hundredths(trip.fare);
		let best = { offerId: null as string | null, paise: full };
		for (const offer of this.inForce(trip)) {
			if (offer.segment !== "all" && offer.segment !== segment) continue;
			let paise = full - hundredths(offer.value);
			if (offer.valueKind === "percent")
				paise = Math.floor((full * (10_000 - hundredths(offer.value)) + 5000) / 10_000);
			if (offer.maxDiscount !== null) paise = Math.max(paise, full - hundredths(offer.maxDiscount));
			paise = Math.max(paise, 100);
			if (paise < best.paise) best = { offerId: offer.id, paise };
		}
		return best;
	}
}
