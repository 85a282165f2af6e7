import { type ReactElement, useState } from "react";

import { Button } from "@/components/button.component";
import { TextBox } from "@/components/form/text-field.component";
import { ListRow } from "@/components/list-row.component";
import { Sheet } from "@/components/sheet/sheet.component";
import { t } from "@/services/language.service";
import { addressProblem, saveServerAddress, serverAddress } from "@/services/server-address.service";
import { explained } from "@/services/wording.service";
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
				label={t("server.label")}
				detail={serverAddress() || t("server.notSet")}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet
					title={t("server.title")}
					onClose={() => setIsOpen(false)}
					footer={<Button label={t("server.save")} onPress={onSavePress} />}
				>
					<TextBox
						label={t("server.address")}
						hint={t("server.hint")}
						error={problem ? explained(problem, "server.badAddress") : undefined}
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
