/** Makes a line in which each piece of work waits for the one before it. */
export const takingTurns = (): (<T>(work: () => Promise<T>) => Promise<T>) => {
	let last: Promise<unknown> = Promise.resolve();
	return (work) => {
		const result = last.then(work);
		last = result.catch(() => {});
		return result;
	};
};

/** Runs `work` once at a time. The calls that come meanwhile share one further run. */
export const oneAtATime = (work: () => Promise<void>): (() => Promise<void>) => {
	const inTurn = takingTurns();
	let waiting: Promise<void> | undefined;
	return () =>
		(waiting ??= inTurn(() => {
			waiting = undefined;
			return work();
		}));
};
