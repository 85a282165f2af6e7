import { formatCount } from "@bus-console/domain/money";
import {
	memo,
	type ReactElement,
	type ReactNode,
	useCallback,
	useContext,
	useEffect,
	useRef,
	useState,
} from "react";
import { FlatList, View, type ViewToken } from "react-native";

import type { Paged } from "@/services/loadable";

import { type DeskRows, DeskHeader, DeskRow } from "./desk-rows.component";
import { Notice } from "./notice.component";
import { OfflineContext } from "./offline.context";
import { contentColumn, wideColumn } from "./screen.component";
import { Stack } from "./stack.component";
import { canShow, EmptyState, type EmptyStateProps, Loading, ReadFailure } from "./states.component";
import { createStyles, RADIUS, useIsWide, useStyles } from "./theme";

interface PagedListProps<Item> {
	query: Paged<Item>;
	renderItem(item: Item, index: number): ReactElement;
	/** Takes the place of `renderItem` in a wide window. */
	desk?: DeskRows<Item>;
	empty: EmptyStateProps;
	/** Search and filters. They scroll with the list. */
	header?: ReactNode;
	/** Takes the window's width, and keeps the header in view over its columns. */
	isGrid?: boolean;
	/** Told which items are on the screen, as that changes. */
	onItemsSeen?(items: Item[]): void;
}

interface ItemRowProps<Item> {
	item: Item;
	index: number;
	render: PagedListProps<Item>["renderItem"];
}

/** A row counts as seen when it is whole on the screen or fills this much of it, and has stayed a moment. */
const WHEN_SEEN = { viewAreaCoveragePercentThreshold: 30, minimumViewTime: 400 };

/** The top of a list is always held, and keeps its state when a row is added. Further down, a row and its blank share a key. */
const ROWS_KEYED_BY_ID = 20;

/** A failure is said here too, since the top of the list is out of view. */
const NextPage = ({ query }: { query: Paged<unknown> }): ReactElement | null => {
	const isOffline = useContext(OfflineContext);
	if (isOffline && query.data)
		return (
			<Notice
				icon="cloud-offline-outline"
				message={`Only these ${formatCount(query.data.length)} are saved on this device. The rest need a connection.`}
			/>
		);
	if (!query.failure) return <Loading />;
	return canShow(query.data, query.failure) ? <ReadFailure query={query} /> : null;
};

const ItemRow = <Item,>({ item, index, render }: ItemRowProps<Item>): ReactElement => render(item, index);

// FlatList draws every row again for each batch that it adds.
const MemoDeskRow = memo(DeskRow) as typeof DeskRow;
const MemoItemRow = memo(ItemRow) as typeof ItemRow;

/** The frame of every list: paging, pull to refresh, and the loading, empty and error states. Use in a "fill" Screen. */
export const PagedList = <Item extends { id: string }>({
	query,
	renderItem,
	desk: deskRows,
	empty,
	header,
	isGrid,
	onItemsSeen,
}: PagedListProps<Item>): ReactElement => {
	const { data, rows, failure, isFetching, hasMore, onRowShown, refetch } = query;
	const styles = useStyles(themedStyles);
	const desk = useIsWide() ? deskRows : undefined;
	const gap = !desk && styles.item;
	const [isPulled, setIsPulled] = useState(false);
	useEffect(() => {
		if (!isFetching) setIsPulled(false);
	}, [isFetching]);
	const items = canShow(data, failure) ? rows : undefined;

	// FlatList refuses a viewability callback that changes, and a new `onPress` would draw every row again.
	const latest = useRef({ onRowShown, onItemsSeen, desk });
	latest.current = { onRowShown, onItemsSeen, desk };
	const onRowPress = useCallback((item: Item) => latest.current.desk?.onPress(item), []);
	const onViewChange = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
		const index = viewableItems.at(-1)?.index;
		if (index != null) latest.current.onRowShown(index);
		latest.current.onItemsSeen?.(viewableItems.flatMap(({ item }) => (item as Item | undefined) ?? []));
	}, []);

	// A blank is as tall as its row was, so nothing moves when the row has been read again.
	const heights = useRef<number[]>([]).current;
	const renderRow = (item: Item | undefined, index: number): ReactElement =>
		item ? (
			<View
				key={item.id}
				style={gap}
				onLayout={({ nativeEvent }) =>
					void (heights[index] = nativeEvent.layout.height || (heights[index] ?? 0))
				}
			>
				{desk ? (
					<MemoDeskRow columns={desk.columns} item={item} onPress={onRowPress} />
				) : (
					<MemoItemRow item={item} index={index} render={renderItem} />
				)}
			</View>
		) : (
			<View style={[gap, styles.blank, { height: heights[index] ?? heights[0] }]} />
		);

	return (
		<FlatList
			data={items}
			keyExtractor={(item, index) => (item && index < ROWS_KEYED_BY_ID ? item.id : String(index))}
			renderItem={({ item, index }) => renderRow(item, index)}
			ListHeaderComponent={
				<>
					<Stack gap={8} style={isGrid ? styles.gridHeader : Boolean(header || failure) && styles.item}>
						{header}
						<ReadFailure query={query} />
					</Stack>
					{desk && Boolean(items?.length) && <DeskHeader columns={desk.columns} />}
				</>
			}
			ListEmptyComponent={items ? <EmptyState {...empty} /> : null}
			ListFooterComponent={hasMore || !(items || failure) ? <NextPage query={query} /> : null}
			onViewableItemsChanged={onViewChange}
			viewabilityConfig={onItemsSeen && WHEN_SEEN}
			refreshing={isPulled}
			onRefresh={() => {
				setIsPulled(true);
				refetch();
			}}
			windowSize={desk ? 5 : 9}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			stickyHeaderIndices={isGrid ? [0] : undefined}
			contentContainerStyle={[desk || isGrid ? wideColumn : contentColumn, isGrid && styles.grid]}
			initialNumToRender={desk ? 15 : 10}
		/>
	);
};

const themedStyles = createStyles({
	item: { marginBottom: 12 },
	grid: { paddingTop: 0 },
	gridHeader: { paddingTop: 12, paddingBottom: 6, backgroundColor: "background-basic-color-2" },
	blank: { borderRadius: RADIUS, backgroundColor: "tint-basic" },
});
