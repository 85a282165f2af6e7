import { admitNewConnections } from "./new-connections";

interface Waiter<In, Out> {
	input: In;
	resolve(output: Out): void;
	reject(error: unknown): void;
}

/**
 * Lets calls that arrive together share one round trip and one commit. `run` answers in the order of its
 * inputs. No call waits on a timer, and none is answered by a run that began before it arrived.
 */
export const batched = <In, Out>(
	run: (inputs: In[]) => Promise<Out[]>,
	{ maxSize = 500 } = {},
): ((input: In) => Promise<Out>) => {
	const waiting: Waiter<In, Out>[] = [];
	let isBusy = false;

	const drain = async (): Promise<void> => {
		const batch = waiting.splice(0, maxSize);
		try {
			const outputs = await run(batch.map((waiter) => waiter.input));
			batch.forEach((waiter, index) => waiter.resolve(outputs[index] as Out));
		} catch (error) {
			for (const waiter of batch) waiter.reject(error);
		}
		isBusy = waiting.length > 0;
		if (isBusy) void admitNewConnections().then(drain);
	};

	return (input) =>
		new Promise((resolve, reject) => {
			waiting.push({ input, resolve, reject });
			if (!isBusy) void admitNewConnections().then(drain);
			isBusy = true;
		});
};
