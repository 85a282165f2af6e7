import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { TextBox } from "@/components/form/text-field.component";
import { ListRow } from "@/components/list-row.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { addressProblem, saveServerAddress, serverAddress } from "@/services/server-address.service";
import { forgetCachedData } from "@/store/session";

export const ServerAddressRow = (): ReactElement => {
	const [isOpen, setIsOpen] = useState(serverAddress() === "");
	const [typed, setTyped] = useState(serverAddress());
	const [problem, setProblem] = useState<string | null>(null);

	const onSavePress = async (): Promise<void> => {
		const address = typed.includes("://") ? typed.trim() : `https://${typed.trim()}`;
		setProblem(addressProblem(address));
		if (addressProblem(address)) return;
		await saveServerAddress(address);
		await forgetCachedData();
		setIsOpen(false);
	};

	return (
		<>
			<ListRow
				icon="server-outline"
				label="Server"
				detail={serverAddress() || "Not set"}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet
					title="Your company's server"
					onClose={() => setIsOpen(false)}
					footer={<Button label="Save address" onPress={onSavePress} />}
				>
					<TextBox
						label="Address"
						hint="The one that your office opens in its browser"
						error={problem ?? undefined}
						value={typed}
						onChange={setTyped}
						inputMode="url"
						autoCapitalize="none"
						autoCorrect={false}
					/>
				</Sheet>
			)}
		</>
	);
};
