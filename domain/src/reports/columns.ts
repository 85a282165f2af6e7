import { formatDay } from "../calendar";
import { formatCount, formatRupees } from "../money";

type ColumnKind =
	"text" | "day" | "month" | "state" | "count" | "percent" | "rupees" | "km" | "minutes" | "speed";

const column = (label: string, kind: ColumnKind): { label: string; kind: ColumnKind } => ({ label, kind });

/** A column means the same in every report that has it. */
export const COLUMNS = {
	date: column("Date", "day"),
	week: column("Week of", "day"),
	month: column("Month", "month"),
	time: column("Departs", "text"),
	route: column("Route", "text"),
	regNo: column("Registration", "text"),
	bus: column("Bus", "text"),
	busClass: column("Class", "text"),
	driver: column("Driver", "text"),
	state: column("State", "state"),
	trips: column("Trips", "count"),
	completedTrips: column("Completed", "count"),
	cancelledTrips: column("Cancelled", "count"),
	seats: column("Seats", "count"),
	seatsSold: column("Seats sold", "count"),
	occupancyPct: column("Occupancy", "percent"),
	revenue: column("Revenue", "rupees"),
	baseFare: column("Base fare", "rupees"),
	averageFare: column("Average fare", "rupees"),
	distanceKm: column("Distance", "km"),
	revenuePerKm: column("Revenue per km", "rupees"),
	departureDelayMin: column("Departure delay", "minutes"),
	arrivalDelayMin: column("Arrival delay", "minutes"),
	topSpeedKmh: column("Top speed", "speed"),
	halts: column("Halts", "count"),
	haltMin: column("Time halted", "minutes"),
	seller: column("Sold by", "text"),
	payment: column("Paid by", "text"),
	tickets: column("Tickets", "count"),
	sales: column("Sales", "rupees"),
	cancelledTickets: column("Tickets cancelled", "count"),
	cancellations: column("Cancellations", "rupees"),
	netSales: column("Net sales", "rupees"),
	campaign: column("Campaign", "text"),
	impressions: column("Impressions", "count"),
	clicks: column("Clicks", "count"),
	amount: column("Amount", "rupees"),
	period: column("Period", "month"),
	financialYear: column("Financial year", "text"),
	number: column("Invoice", "text"),
	invoices: column("Invoices", "count"),
	status: column("Status", "state"),
	total: column("Total", "rupees"),
	campaignSpend: column("Campaign spend", "rupees"),
	marketplaceSales: column("Marketplace sales", "rupees"),
	commission: column("Commission", "rupees"),
	gst: column("GST", "rupees"),
	issuedOn: column("Issued", "day"),
	paidOn: column("Paid", "day"),
	billingName: column("Billed to", "text"),
	taxId: column("GSTIN", "text"),
};
export type ColumnKey = keyof typeof COLUMNS;

export type Cell = string | number | null;
export type ReportRow = Partial<Record<ColumnKey, Cell>>;

const UNITS: Partial<Record<ColumnKind, string>> = {
	percent: "%",
	rupees: "₹",
	km: "km",
	minutes: "min",
	speed: "km/h",
};

export const isNumeric = (key: ColumnKey): boolean =>
	COLUMNS[key].kind === "count" || COLUMNS[key].kind in UNITS;

/** "in_progress" reads "In progress". */
const inWords = (value: string): string => value.charAt(0).toUpperCase() + value.slice(1).replace(/_/g, " ");

/** A cell as the table shows it. */
export const formatCell = (key: ColumnKey, cell: Cell | undefined): string => {
	if (cell == null) return "–";
	switch (COLUMNS[key].kind) {
		case "day":
			return formatDay(String(cell), "d MMM yyyy");
		case "month":
			return formatDay(`${cell}-01`, "MMM yyyy");
		case "state":
			return inWords(String(cell));
		case "count":
			return formatCount(Number(cell));
		case "percent":
			return `${cell}%`;
		case "rupees":
			return formatRupees(Number(cell));
		case "km":
		case "minutes":
		case "speed":
			return `${formatCount(Number(cell))} ${UNITS[COLUMNS[key].kind]}`;
		case "text":
			return String(cell);
	}
};

/** The rows for a spreadsheet, under a header. Units go in the header, so that figures can be added up. */
export const toSheet = (keys: readonly ColumnKey[], rows: readonly ReportRow[]): (Cell | undefined)[][] => [
	keys.map((key) => {
		const { label, kind } = COLUMNS[key];
		return UNITS[kind] ? `${label} (${UNITS[kind]})` : label;
	}),
	...rows.map((row) =>
		keys.map((key) => (COLUMNS[key].kind === "state" ? formatCell(key, row[key]) : row[key])),
	),
];
