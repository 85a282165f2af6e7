import { formatClock } from "@bus-console/domain/calendar";
import type { Trail, TripProgress } from "@bus-console/domain/contract/tracking";
import { memo, type ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import { Stack } from "@/components/stack.component";
import { Loaded } from "@/components/states.component";
import type { Loadable } from "@/services/loadable";

import { NotUpdating } from "./not-updating.component";
import { StopTimes } from "./stop-times.component";
import { type Replay, TrailReplay } from "./trail-replay.component";
import { TripOutlook, TripTags } from "./trip-status.component";

export interface TripProgressViewProps {
	progress: Loadable<TripProgress>;
	trail: Loadable<Trail>;
	replay: Replay;
	departAt: string;
}

// Up to 200 rows, which the slider must not redraw.
const SteadyStopTimes = memo(StopTimes);

const Details = ({
	progress,
	trail,
	replay,
	departAt,
}: Omit<TripProgressViewProps, "progress"> & { progress: TripProgress }): ReactElement => {
	const { motion, state, position, signalLost, now } = progress;
	return (
		<Stack>
			{motion === "finished" ? (
				<Loaded query={trail}>
					{(data) => <TrailReplay trail={data} replay={replay} departAt={departAt} />}
				</Loaded>
			) : (
				<TripTags status={progress} now={now} />
			)}
			{state === "in_progress" && (
				<TripOutlook status={progress} departAt={departAt} recordedAt={position?.recordedAt} now={now} />
			)}
			{signalLost && (
				<Notice
					tone="warning"
					message={
						position
							? `Arrival times are stale: no position since ${formatClock(position.recordedAt)}. The phone sends what it saved once it has a signal.`
							: "Arrival times are stale: no position has come. Ask the driver to check that location sharing is on."
					}
				/>
			)}
			<SteadyStopTimes progress={progress} departAt={departAt} />
		</Stack>
	);
};

export const TripProgressView = ({ progress, ...rest }: TripProgressViewProps): ReactElement => (
	<>
		{progress.data?.motion !== "finished" && <NotUpdating query={progress} />}
		<Loaded query={progress}>{(data) => <Details {...rest} progress={data} />}</Loaded>
	</>
);
