import { formatDay } from "@bus-console/domain/calendar";
import { invoiceEndpoints } from "@bus-console/domain/contract/invoices";
import { formatRupees } from "@bus-console/domain/money";
import type { ReactElement } from "react";

import { Card } from "@/components/card.component";
import { Tag } from "@/components/chip.component";
import { PagedList } from "@/components/paged-list.component";
import { Screen } from "@/components/screen.component";
import { Row } from "@/components/stack.component";
import { Text } from "@/components/text.component";
import type { SceneProps } from "@/scenes/shared/screens";
import { usePagedQuery } from "@/store/use-paged-query";

export const InvoiceListScene = ({ navigation }: SceneProps<"Invoices">): ReactElement => (
	<Screen title="Invoices" body="fill">
		<PagedList
			query={usePagedQuery(invoiceEndpoints.list, {})}
			renderItem={({ id, period, number, total, status }) => (
				<Card
					title={formatDay(`${period}-01`, "MMMM yyyy")}
					accessory={<Text variant="strong">{formatRupees(total)}</Text>}
					onPress={() => navigation.navigate("InvoiceDetail", { id })}
				>
					<Row spread>
						<Text variant="caption" tone="hint">
							{number}
						</Text>
						{total !== 0 && (
							<Tag
								label={status === "paid" ? "Paid" : "Open"}
								tone={status === "paid" ? "success" : "warning"}
							/>
						)}
					</Row>
				</Card>
			)}
			empty={{
				icon: "receipt-outline",
				title: "No invoices yet",
				message: "Each month's invoice is issued when the month has ended.",
			}}
		/>
	</Screen>
);
