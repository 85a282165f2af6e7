import { type Booking, bookingEndpoints, correctionInput } from "@bus-console/domain/contract/bookings";
import { formatPhone } from "@bus-console/domain/passengers/phone";
import { splitSeatLabels } from "@bus-console/domain/passengers/seats";
import { mayChangePayment } from "@bus-console/domain/passengers/ticket";
import type { ReactElement } from "react";
import { z } from "zod";

import { SaveBar } from "@/components/form/save-bar.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { PassengerFields, type PassengerValues } from "@/layouts/bookings/passenger-fields.component";
import { useEditor } from "@/scenes/shared/use-editor";
import { useMutation } from "@/store/use-mutation";

import { useSoldSeats } from "./use-sold-seats";

const formSchema = correctionInput.extend({ seatNumbers: z.string().transform(splitSeatLabels) });

export const CorrectionSheet = ({
	booking,
	onClose,
}: {
	booking: Booking;
	onClose(): void;
}): ReactElement => {
	const correct = useMutation(bookingEndpoints.correct);
	const soldSeats = useSoldSeats(booking.tripId, booking.id);
	const editor = useEditor({
		schema: formSchema as z.ZodType<z.output<typeof formSchema>, PassengerValues>,
		defaultValues: {
			passengerName: booking.passengerName ?? "",
			passengerPhone: formatPhone(booking.passengerPhone ?? ""),
			seatNumbers: booking.seatNumbers.join(", "),
			payment: booking.payment,
		},
		savedMessage: "Booking corrected",
		onSaved: onClose,
		save: (_values, _version, changes) => correct({ id: booking.id, body: changes }),
	});
	return (
		<Sheet
			title="Correct this booking"
			onClose={editor.closeWith(onClose)}
			footer={<SaveBar editor={editor} label="Save booking" />}
		>
			<PassengerFields
				control={editor.control}
				soldSeats={soldSeats}
				hidePayment={!mayChangePayment(Date.parse(booking.bookedAt), Date.now())}
			/>
		</Sheet>
	);
};
