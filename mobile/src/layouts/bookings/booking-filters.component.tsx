import type { Day } from "@bus-console/domain/calendar";
import { type BookingFilter, CHANNEL_LABELS, type Seller } from "@bus-console/domain/contract/bookings";
import type { ReactElement } from "react";

import { DayChip } from "@/components/calendar/day-chip.component";
import { FilterChips, type Option } from "@/components/form/choice-field.component";
import { SearchBox } from "@/components/form/search-box.component";
import { SelectBox } from "@/components/form/select-field.component";
import { ListFilters } from "@/components/list-filters.component";
import { Columns, Row, Stack } from "@/components/stack.component";

type Kind = Pick<BookingFilter, "channel" | "status">;

export interface BookingChoice {
	search: string;
	kind?: Kind;
	date?: Day;
	routeId?: string;
	seller?: Seller;
}

const KINDS: Option<Kind | undefined>[] = [
	{ value: undefined, label: "All" },
	{ value: { channel: "marketplace" }, label: CHANNEL_LABELS.marketplace },
	{ value: { channel: "counter" }, label: CHANNEL_LABELS.counter },
	{ value: { status: "cancelled" }, label: "Cancelled" },
];

interface BookingFiltersProps {
	choice: BookingChoice;
	routes: Option<string>[] | undefined;
	sellers: Seller[] | undefined;
	onChange(change: Partial<BookingChoice>): void;
}

const keyOf = (seller: Seller): string => seller.memberId ?? seller.name;

export const BookingFilters = ({
	choice,
	routes = [],
	sellers = [],
	onChange,
}: BookingFiltersProps): ReactElement => (
	<Stack gap={8}>
		<ListFilters gap={4}>
			<SearchBox
				label="Ticket, name, phone or reference"
				value={choice.search}
				onChange={(search) => onChange({ search })}
			/>
			<Row gap={6}>
				<Stack grow>
					<FilterChips
						label="Show"
						options={KINDS}
						value={choice.kind}
						onChange={(kind) => onChange({ kind })}
					/>
				</Stack>
				<DayChip name="Travel date" value={choice.date} onChange={(date) => onChange({ date })} />
			</Row>
		</ListFilters>
		<Columns minWidth={108} gap={6}>
			{routes.length > 1 && (
				<SelectBox<string | undefined>
					label="Route"
					hideLabel
					options={[{ value: undefined, label: "All routes" }, ...routes]}
					value={choice.routeId}
					onChange={(routeId) => onChange({ routeId })}
				/>
			)}
			{sellers.length > 1 && (
				<SelectBox<string | undefined>
					label="Seller"
					hideLabel
					options={[
						{ value: undefined, label: "All sellers" },
						...sellers.map((seller) => ({ value: keyOf(seller), label: seller.name })),
					]}
					value={choice.seller && keyOf(choice.seller)}
					onChange={(key) => onChange({ seller: sellers.find((seller) => keyOf(seller) === key) })}
				/>
			)}
		</Columns>
	</Stack>
);
