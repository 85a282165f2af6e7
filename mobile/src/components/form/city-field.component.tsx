import { cityEndpoints, type TownMatch } from "@bus-console/domain/contract/cities";
import { type ReactElement, useEffect, useRef, useState } from "react";

import { callApi } from "@/services/api-client.service";

import { ListRow } from "../list-row.component";
import { Stack } from "../stack.component";
import { asField } from "./field.component";
import { useSettled } from "./search-box.component";
import { TextBox, type TextBoxProps } from "./text-field.component";

const SUGGESTIONS = 5;

export const cityText = (name: string, state: string | null | undefined): string =>
	state ? `${name}, ${state}` : name;

/**
 * A town from the bundled list, or any typed place. Choosing a suggestion gives "Name, State", which the server
 * reads as that very town. Suggestions sit in the flow of the form, so they also work in sheets and from the keyboard.
 */
export const CityBox = ({
	onChange,
	onTownChosen,
	...props
}: TextBoxProps & { onTownChosen?(town: TownMatch): void }): ReactElement => {
	const [search, setSearch] = useState("");
	const [towns, setTowns] = useState<TownMatch[]>([]);
	const isChoosing = useRef(false);
	const q = useSettled(search.trim(), 120);

	useEffect(() => {
		let isCurrent = true;
		if (q.length < 2) setTowns([]);
		// Without suggestions the place can still be typed, so a failure needs no message.
		else
			callApi(cityEndpoints.search, { query: { q } }).then(
				({ items }) => isCurrent && isChoosing.current && setTowns(items.slice(0, SUGGESTIONS)),
				() => {},
			);
		return () => void (isCurrent = false);
	}, [q]);

	// Once the form has filled the box itself, the typing is over.
	const shown = props.value === search ? towns : [];
	const onTextChange = (text: string): void => {
		isChoosing.current = true;
		setSearch(text);
		onChange(text);
	};
	const onTownPress = (town: TownMatch): void => {
		isChoosing.current = false;
		setSearch("");
		setTowns([]);
		onChange(cityText(town.name, town.state));
		onTownChosen?.(town);
	};

	return (
		<Stack gap={4}>
			<TextBox
				icon="location-outline"
				autoCorrect={false}
				autoComplete="off"
				maxLength={100}
				{...props}
				onChange={onTextChange}
				onSubmitEditing={() => shown[0] && onTownPress(shown[0])}
			/>
			{shown.map((town) => (
				<ListRow
					key={`${town.lat},${town.lng}`}
					icon="return-down-forward-outline"
					label={cityText(town.name, town.state)}
					accessory={null}
					onPress={() => onTownPress(town)}
				/>
			))}
		</Stack>
	);
};

export const CityField = asField(CityBox);
