export interface BoundedCache<Value> {
	get(key: string): Value | undefined;
	set(key: string, value: Value): Value;
}

/** Forgets its oldest entries once their sizes add up to more than `capacity`. The newest always stays. */
export const boundedCache = <Value>(
	capacity: number,
	sizeOf: (value: Value) => number,
): BoundedCache<Value> => {
	const entries = new Map<string, Value>();
	let used = 0;
	const forget = (key: string): void => {
		const value = entries.get(key);
		if (value !== undefined) used -= sizeOf(value);
		entries.delete(key);
	};
	return {
		get: (key) => entries.get(key),
		set: (key, value) => {
			forget(key);
			entries.set(key, value);
			used += sizeOf(value);
			for (const oldest of entries.keys()) {
				if (used <= capacity || oldest === key) break;
				forget(oldest);
			}
			return value;
		},
	};
};
