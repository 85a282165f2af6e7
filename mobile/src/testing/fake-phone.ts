/**
 * The phone as its native modules show it, following their sources. Its state outlives `jest.resetModules()`,
 * as a phone's storage and running services outlive the app.
 */
const fresh = () => ({
	storage: new Map<string, string>(),
	storageCapacity: 6_000_000,
	token: null as string | null,
	secrets: {} as Record<string, string | null>,
	isLocked: false,
	foreground: "granted",
	background: "granted",
	isPrecise: true,
	/** What the user answers to each of the system's questions. */
	answers: { foreground: "granted", background: "granted" },
	questions: [] as string[],
	isLocationOn: true,
	isBatteryLimited: false,
	/** Tests set the clock back to drive for hours, and the server then seems to agree unless this is set. */
	seesServerTime: false,
	startRefusal: null as string | null,
	/** The options of the running updates. */
	updates: null as Record<string, unknown> | null,
	tasks: new Map<string, (body: object) => Promise<void>>(),
	isOnline: true,
	/** Runs in place of the network, which it reaches through `send`. */
	intercept: null as ((request: { url: string }, send: () => Promise<unknown>) => Promise<unknown>) | null,
	requests: [] as { method: string; url: string; data?: string }[],
});

export const phone: ReturnType<typeof fresh> = fresh();

export const resetPhone = () => Object.assign(phone, fresh());

const MAX_VALUE_LENGTH = 2_000_000;

const asyncStorage = {
	getItem: async (key: string) => phone.storage.get(key) ?? null,
	getAllKeys: async () => [...phone.storage.keys()],
	removeItem: async (key: string) => void phone.storage.delete(key),
	setItem: async (key: string, value: string) => {
		let used = value.length;
		for (const [other, text] of phone.storage) if (other !== key) used += text.length;
		if (value.length > MAX_VALUE_LENGTH || used > phone.storageCapacity)
			throw new Error("database or disk is full (code 13 SQLITE_FULL)");
		phone.storage.set(key, value);
	},
	multiGet: async (keys: string[]) => keys.map((key) => [key, phone.storage.get(key) ?? null]),
	multiRemove: async (keys: string[]) => keys.forEach((key) => phone.storage.delete(key)),
	multiSet: async (pairs: [string, string][]) => {
		for (const [key, value] of pairs) await asyncStorage.setItem(key, value);
	},
};

const keep = async (key: string, value: string | null) => {
	if (key === "session-token") phone.token = value;
	else phone.secrets[key] = value;
};

const secureStore = {
	getItemAsync: async (key: string) => {
		if (phone.isLocked) throw new Error("User interaction is not allowed.");
		return key === "session-token" ? phone.token : (phone.secrets[key] ?? null);
	},
	setItemAsync: keep,
	deleteItemAsync: (key: string) => keep(key, null),
};

const isIos = () => require("react-native").Platform.OS === "ios";

const statusOf = (kind: "foreground" | "background") =>
	isIos() && !phone.isLocationOn ? "denied" : phone[kind];

const permission = (kind: "foreground" | "background") => ({
	status: statusOf(kind),
	granted: statusOf(kind) === "granted",
	...(isIos()
		? { ios: { accuracy: phone.isPrecise ? "full" : "reduced" } }
		: { android: { accuracy: phone.isPrecise ? "fine" : "coarse" } }),
});

const request = async (kind: "foreground" | "background") => {
	if (phone[kind] === "undetermined") {
		phone.questions.push(kind);
		phone[kind] = phone.answers[kind];
	}
	return permission(kind);
};

const location = {
	Accuracy: { Balanced: 3, High: 4 },
	ActivityType: { AutomotiveNavigation: 2 },
	getForegroundPermissionsAsync: async () => permission("foreground"),
	getBackgroundPermissionsAsync: async () => permission("background"),
	requestForegroundPermissionsAsync: () => request("foreground"),
	requestBackgroundPermissionsAsync: () => request("background"),
	hasServicesEnabledAsync: async () => phone.isLocationOn,
	hasStartedLocationUpdatesAsync: async () => phone.updates !== null,
	startLocationUpdatesAsync: async (_task: string, options: Record<string, unknown>) => {
		if (phone.startRefusal) throw new Error(`Call has been rejected.\n→ Caused by: ${phone.startRefusal}`);
		phone.updates = options;
	},
	stopLocationUpdatesAsync: async () => {
		if (!phone.updates) throw new Error("Task not found");
		phone.updates = null;
	},
};

const taskManager = { defineTask: (name, task) => void phone.tasks.set(name, task) };

const axios = jest.requireActual("axios");

/** The real axios, behind the phone's connection. */
const connectedAxios = () => {
	const adapter = async (config) => {
		if (!phone.isOnline) throw new axios.AxiosError("Network Error", "ERR_NETWORK", config);
		if (config.url.endsWith("/api/time") && !phone.seesServerTime)
			return { status: 200, data: { now: new Date(Date.now()).toISOString() } };
		phone.requests.push({ method: config.method, url: config.url, data: config.data });
		const send = () => axios.getAdapter("http")(config);
		return phone.intercept ? phone.intercept(config, send) : send();
	};
	return { __esModule: true, default: { create: (options) => axios.create({ ...options, adapter }) } };
};

/** Call before anything that uses the native modules is loaded. */
export const mockNativeModules = () => {
	jest.doMock("@react-native-async-storage/async-storage", () => asyncStorage);
	jest.doMock("expo-secure-store", () => secureStore);
	jest.doMock("expo-location", () => location);
	jest.doMock("expo-task-manager", () => taskManager);
	jest.doMock("expo-battery", () => ({
		isBatteryOptimizationEnabledAsync: async () => phone.isBatteryLimited,
	}));
	jest.doMock("axios", connectedAxios);
};
