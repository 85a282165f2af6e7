import type { ColumnKey } from "./columns";

export const REPORT_TYPES = [
	"trip_details",
	"vehicle_performance",
	"collections",
	"campaign_transactions",
	"invoices",
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

/** Each way to group, and the columns that name its groups. */
export const GROUPINGS = {
	day: { label: "Day", columns: ["date"] },
	week: { label: "Week", columns: ["week"] },
	month: { label: "Month", columns: ["month"] },
	route: { label: "Route", columns: ["route"] },
	bus: { label: "Bus", columns: ["regNo", "bus"] },
	busClass: { label: "Class", columns: ["busClass"] },
	driver: { label: "Driver", columns: ["driver"] },
	seller: { label: "Seller", columns: ["seller"] },
	payment: { label: "Way of payment", columns: ["payment"] },
	campaign: { label: "Campaign", columns: ["campaign"] },
	status: { label: "Status", columns: ["status"] },
	financialYear: { label: "Financial year", columns: ["financialYear"] },
} as const satisfies Record<string, { label: string; columns: ColumnKey[] }>;
export type Grouping = keyof typeof GROUPINGS;

interface ReportDefinition {
	label: string;
	/** What it counts, for the screen. */
	note: string;
	columns: readonly ColumnKey[];
	/** The figures of a group. */
	sums: readonly ColumnKey[];
	groupings: readonly Grouping[];
}

const TRIP_SUMS = [
	"trips",
	"occupancyPct",
	"revenue",
	"seatsSold",
	"seats",
	"averageFare",
	"distanceKm",
	"revenuePerKm",
	"completedTrips",
	"cancelledTrips",
] as const;

/** From a trip's positions. A group has the average delays, the highest speed and all the halts. */
export const DRIVING_COLUMNS = [
	"departureDelayMin",
	"arrivalDelayMin",
	"topSpeedKmh",
	"halts",
	"haltMin",
] as const;

const COLLECTION_SUMS = [
	"netSales",
	"sales",
	"cancellations",
	"tickets",
	"cancelledTickets",
	"seatsSold",
] as const;

export const REPORTS = {
	trip_details: {
		label: "Trip details",
		note: "Trips by travel date. A group's figures leave out its cancelled trips. Its delays are averages over tracked trips, and a minus is early.",
		columns: [
			"date",
			"time",
			"route",
			"state",
			"seatsSold",
			"seats",
			"occupancyPct",
			"revenue",
			"baseFare",
			"averageFare",
			"regNo",
			"bus",
			"driver",
			"distanceKm",
			...DRIVING_COLUMNS,
		],
		sums: [...TRIP_SUMS, ...DRIVING_COLUMNS],
		groupings: ["day", "week", "month", "route", "bus", "driver"],
	},
	vehicle_performance: {
		label: "Vehicle performance",
		note: "Each bus's trips by travel date, scheduled ones too. The figures leave out cancelled trips.",
		columns: ["regNo", "bus", ...TRIP_SUMS, "busClass"],
		sums: TRIP_SUMS,
		groupings: ["busClass", "week", "month"],
	},
	collections: {
		label: "Collections",
		note: "Sales by the day they were made. A cancellation comes off the day of its sale.",
		columns: ["date", "seller", "payment", ...COLLECTION_SUMS],
		sums: COLLECTION_SUMS,
		groupings: ["day", "week", "month", "seller", "payment"],
	},
	campaign_transactions: {
		label: "Campaign transactions",
		note: "What each campaign cost each day, before GST.",
		columns: ["date", "campaign", "impressions", "clicks", "amount", "route"],
		sums: ["impressions", "clicks", "amount"],
		groupings: ["campaign", "day", "week", "month"],
	},
	invoices: {
		label: "Invoices",
		note: "The platform's bill for each month, issued when the month has ended.",
		columns: [
			"period",
			"total",
			"status",
			"number",
			"campaignSpend",
			"marketplaceSales",
			"commission",
			"gst",
			"issuedOn",
			"paidOn",
			"billingName",
			"taxId",
		],
		sums: ["invoices", "total", "campaignSpend", "marketplaceSales", "commission", "gst"],
		groupings: ["status", "financialYear"],
	},
} as const satisfies Record<ReportType, ReportDefinition>;
export type GroupingOf<Type extends ReportType> = (typeof REPORTS)[Type]["groupings"][number];

export interface ReportShape {
	type: ReportType;
	groupBy?: Grouping;
}

export const choosableColumns = ({ type, groupBy }: ReportShape): readonly ColumnKey[] =>
	groupBy ? REPORTS[type].sums : REPORTS[type].columns;

/** A grouped report always names its groups, and leaves out chosen columns that cannot be added up. */
export const reportColumns = (shape: ReportShape, chosen?: readonly string[]): ColumnKey[] => {
	const choosable = choosableColumns(shape);
	return [
		...(shape.groupBy ? GROUPINGS[shape.groupBy].columns : []),
		...[...new Set(chosen ?? choosable)].flatMap((name) => choosable.filter((key) => key === name)),
	];
};
