import type { FlatListProps } from "react-native";

export type PanelList<Item> = Pick<
	FlatListProps<Item>,
	| "data"
	| "renderItem"
	| "keyExtractor"
	| "ListHeaderComponent"
	| "ListEmptyComponent"
	| "contentContainerStyle"
>;

export interface MapSheetProps<Item> {
	/** The heights that it rests at, lowest first. */
	heights: number[];
	/** The one that it opens at. */
	index: number;
	onIndexChange(index: number): void;
	list: PanelList<Item>;
}

/** A row is a card of many views, so few are drawn beyond the window. */
export const PANEL_WINDOW = { initialNumToRender: 8, windowSize: 5 } as const;
