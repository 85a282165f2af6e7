import { Mutex } from "async-mutex";

/** Gives a function that runs the work for each key one piece at a time, in this process. */
export const turnsByKey = (): (<T>(key: string, work: () => Promise<T>) => Promise<T>) => {
	const mutexes = new Map<string, Mutex>();
	return async (key, work) => {
		const mutex = mutexes.get(key) ?? new Mutex();
		mutexes.set(key, mutex);
		try {
			return await mutex.runExclusive(work);
		} finally {
			if (!mutex.isLocked() && mutexes.get(key) === mutex) mutexes.delete(key);
		}
	};
};
