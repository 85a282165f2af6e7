import type { Stop } from "@bus-console/domain/contract/routes";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/button.component";
import { SelectBox } from "@/components/form/select-field.component";
import { Row, Stack } from "@/components/stack.component";

interface PickupPickerProps {
	pickups: Stop[];
	pickup: Stop;
	onChange(stopId: string): void;
}

export const PickupPicker = ({ pickups, pickup, onChange }: PickupPickerProps): ReactElement => {
	const index = pickups.indexOf(pickup);
	const [previous, next] = [pickups[index - 1], pickups[index + 1]];
	return (
		<Row gap={0} style={styles.row}>
			<Stack grow>
				<SelectBox
					label="Boarding at"
					value={pickup.id}
					options={pickups.map(({ id, name, order }) => ({ value: id, label: `${order + 1}. ${name}` }))}
					onChange={onChange}
				/>
			</Stack>
			<IconButton
				icon="chevron-back"
				label="Previous pickup"
				disabled={!previous}
				onPress={() => previous && onChange(previous.id)}
			/>
			<IconButton
				icon="chevron-forward"
				label="Next pickup"
				disabled={!next}
				onPress={() => next && onChange(next.id)}
			/>
		</Row>
	);
};

const styles = StyleSheet.create({ row: { alignItems: "flex-end" } });
