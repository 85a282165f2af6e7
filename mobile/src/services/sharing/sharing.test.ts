import { DAY, HOUR, MINUTE, SECOND, toIso } from "@bus-console/domain/calendar";
import { authEndpoints } from "@bus-console/domain/contract/auth";
import { memberEndpoints } from "@bus-console/domain/contract/members";
import { noticeEndpoints } from "@bus-console/domain/contract/notices";
import { tripEndpoints } from "@bus-console/domain/contract/trips";
import { driverProgress } from "@bus-console/domain/sharing/driver-progress";
import { sharingStatus } from "@bus-console/domain/sharing/status";
import { Platform } from "react-native";

import { newBus, realNow, startServer } from "@/testing/driver-world";
import { mockNativeModules, phone, resetPhone } from "@/testing/fake-phone";

mockNativeModules();
jest.doMock("@/app/app.component", () => ({ App: () => null }));
jest.doMock("expo", () => ({ registerRootComponent: () => {} }));

let server, duty, bus, app;

/** A new process of the app, with nothing rendered. The phone keeps its storage and its running service. */
const launch = () => {
	jest.resetModules();
	phone.tasks.clear();
	require("../../../index");
	app = { ...require("./sharing.service"), ...require("./sharing-state.service") };
};
const open = (member = duty.driver.member) => app.refreshShift(member.id);
const press = async (kind) => {
	await app.startOrEnd(kind, duty.trip.id);
	await app.deliver();
};
const status = () => sharingStatus(app.sharingState().shift, app.sharingState(), serverNow());
const serverNow = () => Date.now() + app.sharingState().shift.clock.offset;
const waiting = () => app.sharingState().waiting.positions;
const outboxItems = () => [...phone.storage].filter(([key]) => key.startsWith("outbox:"));
const posts = () => phone.requests.filter(({ method }) => method === "post");
const sentTimes = () =>
	posts().flatMap(({ data }) => JSON.parse(data).positions?.map((point) => point.recordedAt) ?? []);
const trailTimes = async () => (await duty.trail()).map(({ recordedAt }) => recordedAt);
const refusal = (status) => ({ response: { status, data: { code: "refused", message: "Refused" } } });

const setOut = async (ago = 5 * HOUR) => {
	bus = newBus(realNow() - ago);
	launch();
	await open();
	await press("start");
};

beforeAll(async () => void (server = await startServer()));
afterAll(() => server?.stop());
beforeEach(async () => {
	resetPhone();
	duty = await server.newDuty();
});
afterEach(() => jest.restoreAllMocks());

describe("taking positions", () => {
	test("importing the entry file, with nothing rendered, defines the background task", () => {
		launch();
		expect([...phone.tasks.keys()]).toEqual(["share-trip-location"]);
	});

	test("updates run only between Start and End, as a foreground service that never pauses", async () => {
		bus = newBus(realNow() - HOUR);
		launch();
		await open();
		await bus.hand([bus.next()]);
		expect(phone.updates).toBeNull();

		await press("start");
		expect(phone.updates).toMatchObject({
			pausesUpdatesAutomatically: false,
			distanceInterval: 0,
			foregroundService: { notificationTitle: expect.any(String) },
		});
		expect(status()).toEqual({ kind: "no_fix", since: null });
		await bus.drive(2);
		expect(status().kind).toBe("sharing");
		await bus.drive(1, { seconds: 10 });
		await press("end");
		const endedAt = toIso(Date.now());
		expect(phone.updates).toBeNull();

		await bus.hand([bus.next()]);
		const times = await trailTimes();
		expect(times).toHaveLength(3);
		expect(times.at(-1)).toBe(endedAt);
	});

	test("300 fixes at one a second leave about 10 queued", async () => {
		await setOut();
		phone.isOnline = false;
		await bus.drive(300, { seconds: 1 });
		expect(waiting()).toBe(11);
	});

	test("a standing bus reports every 2 minutes, and silence is admitted", async () => {
		await setOut();
		await bus.drive(18 * 6 + 1, { seconds: 10, metresPerSecond: 0 });
		const times = (await trailTimes()).map(Date.parse);
		expect(times.slice(1).map((at, index) => at - times[index])).toEqual(Array(9).fill(2 * MINUTE));

		await bus.drive(8, { accuracy: 2000 });
		expect(status()).toEqual({ kind: "no_fix", since: times.at(-1) });
	});

	test("a speed of -1 or null is unknown, and 25 m/s is 90 km/h", async () => {
		await setOut();
		for (const speed of [-1, null, 25]) await bus.drive(1, { speed });
		const sent = posts().flatMap(({ data }) => JSON.parse(data).positions ?? []);
		expect(sent.map(({ speedKmh }) => speedKmh)).toEqual([null, null, 90]);
	});

	test("the place that the receiver remembers from before Start is not shared", async () => {
		await setOut();
		await bus.hand([{ ...bus.next({ seconds: 0 }), timestamp: Date.now() - HOUR }]);
		expect(sentTimes()).toEqual([]);
	});

	test("the next stop moves on with no connection", async () => {
		await setOut();
		phone.isOnline = false;
		const next = () => {
			const { shift } = app.sharingState();
			return driverProgress(shift, shift.trips[0], undefined, Date.now()).stops.findIndex(
				({ state }) => state === "next",
			);
		};
		await bus.drive(1, { metresPerSecond: 0 });
		expect(next()).toBe(0);
		await bus.drive(20);
		expect(next()).toBe(1);
	});
});

describe("the queue", () => {
	test("Start, positions and End made offline arrive in order, each with its own time", async () => {
		bus = newBus(realNow() - HOUR);
		launch();
		await open();
		phone.isOnline = false;
		await press("start");
		const startedAt = toIso(Date.now());
		await bus.drive(6);
		expect(status().kind).toBe("offline");
		await press("end");
		expect(app.sharingState().waiting).toEqual({ positions: 6, startsAndEnds: ["start", "end"] });

		const endedAt = toIso(Date.now());
		bus.setClock(Date.now() + 20 * MINUTE);
		phone.isOnline = true;
		await open();
		expect(posts().map(({ url }) => url.split("/").at(-1))).toEqual(["start", "positions", "end"]);
		expect(await duty.readTrip()).toMatchObject({ state: "completed", startedAt, endedAt });
		expect(await trailTimes()).toEqual(sentTimes());
		expect([outboxItems(), status().kind]).toEqual([[], "idle"]);
	});

	test("a report made offline is sent by the background task after a kill, and is raised once though its reply is lost", async () => {
		await setOut();
		phone.isOnline = false;
		await app.reportProblem("accident", duty.trip.id);
		await app.deliver();
		launch();
		phone.isOnline = true;
		phone.intercept = async ({ url }, send) => {
			const reply = await send();
			if (url.endsWith("/problems")) throw new Error("Network Error");
			return reply;
		};
		await bus.drive(1);
		expect(app.sharingState().shift.report.fate).toBe("waiting");
		phone.intercept = null;
		await bus.drive(1);
		expect([app.sharingState().shift.report.fate, outboxItems()]).toEqual(["sent", []]);
		const { items } = await duty.admin.call(noticeEndpoints.list);
		expect(items.filter(({ kind }) => kind === "driver_report")).toHaveLength(1);
	});

	test("a report on a trip that is no longer the driver's is never shown as sent", async () => {
		await setOut();
		await duty.admin.call(tripEndpoints.update, { id: duty.trip.id, body: { driverMemberId: null } });
		await app.reportProblem("breakdown", duty.trip.id);
		await app.deliver();
		expect([app.sharingState().shift.report.fate, outboxItems()]).toEqual(["refused", []]);
	});

	test("after an End with no signal, a closed app is woken to send, and records nothing", async () => {
		await setOut();
		phone.isOnline = false;
		await bus.drive(3);
		await press("end");
		expect(phone.updates.foregroundService.notificationBody).toMatch(/no longer recorded/);
		const stored = [...phone.storage];
		await bus.drive(5);
		launch();
		await bus.drive(5);
		expect([...phone.storage]).toEqual(stored);

		phone.isOnline = true;
		await bus.drive(1);
		expect([(await duty.readTrip()).state, sentTimes().length]).toEqual(["completed", 3]);
		expect([outboxItems(), phone.updates]).toEqual([[], null]);
	});

	test("waking gives up 6 hours after End, and the queue waits for the app to be opened", async () => {
		await setOut(7 * HOUR);
		phone.isOnline = false;
		await press("end");
		await bus.drive(1, { seconds: 6 * 60 * 60 - 30 });
		expect(phone.updates).not.toBeNull();
		await bus.drive(1);
		expect([phone.updates, outboxItems().length]).toEqual([null, 1]);
	});

	test("killed during a trip and opened again offline, the app resumes sharing with its queue whole", async () => {
		await setOut();
		phone.isOnline = false;
		await bus.drive(4);
		launch();
		await bus.drive(2);

		launch();
		phone.updates = null;
		await open();
		await bus.drive(3);
		expect(waiting()).toBe(9);
		phone.isOnline = true;
		await bus.drive(1);
		expect(await duty.trail()).toHaveLength(10);
	});

	test("a lost connection is admitted before any position is waiting", async () => {
		await setOut();
		await bus.drive(1);
		phone.isOnline = false;
		await open();
		expect([status().kind, waiting()]).toEqual(["offline", 0]);
		phone.isOnline = true;
		await open();
		expect(status().kind).toBe("sharing");
	});

	test("a locked phone keeps the queue and the sign-in", async () => {
		await setOut();
		phone.isLocked = true;
		await bus.drive(3);
		expect([waiting(), phone.token]).toEqual([3, duty.driver.token]);
		phone.isLocked = false;
		await bus.drive(1);
		expect(await duty.trail()).toHaveLength(4);
	});

	test("after a 401 the queue waits for its own driver, and is never sent as anyone else", async () => {
		await setOut();
		phone.isOnline = false;
		await bus.drive(2);
		await duty.driver.call(authEndpoints.signOut);
		phone.isOnline = true;
		await bus.drive(1);
		expect(phone.updates).toBeNull();

		const colleague = await duty.addMember("driver");
		phone.token = colleague.token;
		phone.requests = [];
		await open(colleague.member);
		expect([posts(), waiting()]).toEqual([[], 0]);

		phone.token = (await server.signIn(duty.driver.member.email)).token;
		await open();
		expect(await duty.trail()).toHaveLength(3);
		expect(phone.updates).not.toBeNull();
	});

	test("a new token is not used for the queue before the app knows whose it is", async () => {
		await setOut();
		// An admin may post any trip's positions, so only the phone can hold these back.
		phone.token = duty.admin.token;
		await bus.drive(1);
		expect([await duty.trail(), phone.updates, outboxItems().length]).toEqual([[], null, 1]);
	});

	test("the queue of a driver who has not come back for a month is dropped", async () => {
		await setOut(31 * DAY);
		phone.isOnline = false;
		await bus.drive(2);
		bus.setClock(realNow());
		await open((await duty.addMember("driver")).member);
		expect(outboxItems()).toEqual([]);
	});

	test("30,000 fixes are stored in chunks, and cached lists are evicted before any position", async () => {
		// Start is queued too, since the server would not believe one this long before the departure.
		bus = newBus(realNow() - 11 * DAY);
		launch();
		await open();
		phone.isOnline = false;
		await press("start");
		phone.storage.set("cached-lists", "x".repeat(600_000));
		phone.storageCapacity = 1_400_000;
		for (let batch = 0; batch < 30; batch++)
			await bus.hand(Array.from({ length: 1000 }, () => bus.next({ metresPerSecond: 2 })));

		expect(phone.storage.has("cached-lists")).toBe(false);
		expect(Math.max(...outboxItems().map(([, text]) => text.length))).toBeLessThan(20_000);
		launch();
		await open();
		expect(app.sharingState()).toMatchObject({ waiting: { positions: 30_000 }, isStorageFull: false });

		phone.isOnline = true;
		phone.intercept = async (request, send) =>
			request.url.endsWith("/positions")
				? { data: { accepted: 250, rejected: 0, repeated: 0, shouldShare: true } }
				: send();
		await open();
		const times = sentTimes();
		expect(new Set(times).size).toBe(30_000);
		expect(times).toEqual([...times].sort());
		expect(outboxItems()).toEqual([]);
	});

	test("with no room at all, positions are held in memory, the driver is told, and they still arrive", async () => {
		await setOut();
		phone.isOnline = false;
		phone.storageCapacity = 0;
		await bus.drive(3);
		expect(app.sharingState()).toMatchObject({ waiting: { positions: 3 }, isStorageFull: true });
		Object.assign(phone, { isOnline: true, storageCapacity: 1e6 });
		await bus.drive(1);
		expect(await duty.trail()).toHaveLength(4);
		expect(app.sharingState().isStorageFull).toBe(false);
	});

	test("a fix that arrives while a send is under way is neither lost nor sent twice", async () => {
		await setOut();
		let second;
		phone.intercept = async (_request, send) => {
			phone.intercept = null;
			const isStored = new Promise((resolve) =>
				app.watchSharingState(() => waiting() === 2 && resolve(true)),
			);
			second = bus.drive(1);
			await isStored;
			return send();
		};
		await bus.drive(1);
		await second;
		expect(sentTimes()).toHaveLength(2);
		expect(await trailTimes()).toEqual(sentTimes());
	});

	test.each([
		["a server error", () => Promise.reject(refusal(503)), "server"],
		["a rate limit", () => Promise.reject(refusal(429)), "server"],
		["a Wi-Fi sign-in page", async () => ({ status: 200, data: "<html>Sign in</html>" }), "offline"],
		["a lost reply", (_request, send) => send().then(() => Promise.reject({ code: "ETIMEDOUT" })), "offline"],
	])("%s keeps the queue, and nothing is stored twice", async (_fault, intercept, kind) => {
		await setOut();
		phone.intercept = intercept;
		await bus.drive(2);
		expect([status().kind, waiting()]).toEqual([kind, 2]);
		phone.intercept = null;
		await bus.drive(1);
		expect([status().kind, (await duty.trail()).length]).toEqual(["sharing", 3]);
	});

	test("the queue moves on past a point that the server refuses", async () => {
		await setOut();
		await bus.drive(1);
		await bus.drive(2, { latitude: 0, longitude: 0 });
		expect(status()).toEqual({ kind: "refused", count: 2 });
		await bus.drive(1);
		expect([(await duty.trail()).length, outboxItems(), status().kind]).toEqual([2, [], "sharing"]);
	});

	test("the queue moves on past a trip that is gone, to the next trip's Start", async () => {
		const next = await duty.addTrip({
			driverMemberId: duty.driver.member.id,
			departAt: toIso(realNow() + 11 * HOUR),
		});
		await setOut();
		phone.isOnline = false;
		await bus.drive(2);
		await press("end");
		await app.startOrEnd("start", next.id);
		await bus.drive(1);

		phone.isOnline = true;
		phone.intercept = (request, send) =>
			request.url.includes(duty.trip.id) && request.method === "post" ? Promise.reject(refusal(404)) : send();
		await bus.drive(1);
		expect(outboxItems()).toEqual([]);
		expect((await duty.admin.call(tripEndpoints.read, { id: next.id })).state).toBe("in_progress");
	});
});

test("what release 0.2.0 stored is sent whole, and its running trip is still shared", async () => {
	const { id: tripId } = duty.trip;
	const memberId = duty.driver.member.id;
	const at = realNow() - HOUR;
	const trip = { ...(await duty.readTrip()), state: "in_progress", startedAt: toIso(at) };
	const stops = trip.stops.map(({ city, haltMin, approximate, ...stop }) => stop);
	const stored = {
		"driver-shift": {
			memberId,
			trips: [{ ...trip, stops }],
			stoppedTripId: null,
			withdrawn: null,
			run: null,
		},
		[`outbox:${memberId}:000000001`]: { kind: "start", tripId, at },
		[`outbox:${memberId}:000000002`]: { kind: "positions", tripId, rows: [[at, 12.9767, 77.5713, null]] },
	};
	for (const [key, value] of Object.entries(stored)) phone.storage.set(key, JSON.stringify(value));
	phone.updates = {};
	bus = newBus(at);
	launch();
	await bus.drive(1);
	expect([(await duty.readTrip()).startedAt, await trailTimes()]).toEqual([
		toIso(at),
		[toIso(at), toIso(Date.now())],
	]);
});

test.each([
	["3 minutes fast", 3 * MINUTE],
	["6 minutes slow", -6 * MINUTE],
])(
	"with the clock %s, Start and positions get the server's time, also after a restart",
	async (_how, error) => {
		phone.seesServerTime = true;
		await setOut(-error);
		launch();
		await bus.drive(1, { seconds: 1 });
		const times = [(await duty.readTrip()).startedAt, ...(await trailTimes())];
		expect(times.map((at) => Math.abs(Date.parse(at) - realNow()) < MINUTE)).toEqual([true, true]);
		expect(status().kind).toBe("sharing");
	},
);

describe("the systems' limits", () => {
	test("the task waits only briefly for a slow send, unless the app was started just for it", async () => {
		await setOut();
		expect(phone.updates.timeInterval).toBe(30 * SECOND);
		let answer;
		const isAnswered = new Promise((resolve) => (answer = resolve));
		phone.intercept = (_request, send) => isAnswered.then(send);
		app.setAppMounted(true);
		await bus.drive(1);
		expect(waiting()).toBe(1);

		app.setAppMounted(false);
		setTimeout(answer, 1500);
		await bus.drive(1);
		expect(await duty.trail()).toHaveLength(2);
	});

	test("a task that Android has restored without its interval is given it again, with no new service", async () => {
		await setOut();
		await bus.drive(3, { seconds: 2 });
		expect(phone.updates.foregroundService).toBeDefined();

		launch();
		const restored = (phone.updates = {});
		await bus.drive(3, { seconds: 2 });
		const retuned = expect.objectContaining({ timeInterval: 30 * SECOND, foregroundService: undefined });
		expect(phone.updates).toEqual(Platform.OS === "android" ? retuned : restored);
	});

	test("switching location off keeps the task, so sharing goes on when it is back", async () => {
		await setOut();
		phone.isLocationOn = false;
		await phone.tasks.get("share-trip-location")({
			data: null,
			error: { code: 1, message: "kCLErrorDomain" },
		});
		expect(status().reason).toBe("switched_off");
		phone.isLocationOn = true;
		await bus.drive(1);
		expect(await duty.trail()).toHaveLength(1);
	});
});

describe("stopping by itself", () => {
	test.each([
		["ends the trip", "ended", () => duty.admin.call(tripEndpoints.end, { id: duty.trip.id, body: {} })],
		[
			"cancels the trip",
			"cancelled",
			() => duty.admin.call(tripEndpoints.cancel, { id: duty.trip.id, body: {} }),
		],
		[
			"undoes the Start",
			"start_undone",
			() => duty.admin.call(tripEndpoints.undoStart, { id: duty.trip.id }),
		],
		[
			"gives the trip to another driver",
			"reassigned",
			async () => {
				const body = { driverMemberId: (await duty.addMember("driver")).member.id };
				await duty.admin.call(tripEndpoints.update, { id: duty.trip.id, body });
			},
		],
	])("when the office %s, with the app in the background", async (_change, reason, change) => {
		await setOut();
		await bus.drive(1);
		await change();
		await bus.drive(1);
		expect(phone.updates).toBeNull();
		expect(app.sharingState().shift.withdrawal).toMatchObject({ trip: { id: duty.trip.id }, reason });
		await open();
		expect(phone.updates).toBeNull();
	});

	test("at the automatic deadline, even offline", async () => {
		await setOut();
		phone.isOnline = false;
		bus.setClock(Date.parse(duty.trip.arriveAt) + 6 * HOUR - 40 * SECOND);
		await bus.drive(2);
		expect([phone.updates, waiting()]).toEqual([null, 1]);
		expect(status()).toMatchObject({ kind: "not_sharing", reason: "overdue" });
	});

	test("when the system reports that access was taken away", async () => {
		await setOut();
		phone.foreground = "denied";
		await phone.tasks.get("share-trip-location")({
			data: null,
			error: { code: 1, message: "kCLErrorDomain" },
		});
		expect([phone.updates, status().reason]).toEqual([null, "denied"]);
	});
});

test("the phone of a driver who is made staff on the road stops sharing for good", async () => {
	await setOut();
	await bus.drive(2);
	await duty.admin.call(memberEndpoints.update, { id: duty.driver.member.id, body: { role: "staff" } });
	await bus.drive(2);
	await app.deliver();
	expect(phone.updates).toBeNull();
	const sent = sentTimes().length;
	await bus.drive(2);
	expect(sentTimes()).toHaveLength(sent);
});

test("a trip that the office starts is shared, once location is switched on", async () => {
	await duty.admin.call(tripEndpoints.start, { id: duty.trip.id, body: {} });
	phone.isLocationOn = false;
	launch();
	await open();
	expect(status()).toMatchObject({ kind: "not_sharing", reason: "switched_off" });
	phone.isLocationOn = true;
	await open();
	expect(phone.updates).not.toBeNull();
});
