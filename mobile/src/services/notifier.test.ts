import { callApi } from "./api-client.service";
import { createPollingNotifier, NOTICE_POLL_MS } from "./notifier.service";

jest.mock("./api-client.service");
jest.useFakeTimers();

const answer = (...ids) =>
	jest.mocked(callApi).mockResolvedValue({
		items: ids.map((id) => ({ id, read: id.startsWith("read") })),
		asOf: "2027-03-10T04:30:00.000Z",
	});
const nextPoll = () => jest.advanceTimersByTimeAsync(NOTICE_POLL_MS);

test("each new notice is raised once and in order, through failed polls, until the listener leaves", async () => {
	const heard = [];
	const notifier = createPollingNotifier();
	const stop = notifier.onMessage(({ id }) => heard.push(id));
	jest.mocked(callApi).mockRejectedValue({ status: 0 });
	await notifier.register();
	answer("old");
	await nextPoll();
	expect(heard).toEqual([]);

	answer("second", "read elsewhere", "first", "old");
	await nextPoll();
	jest.mocked(callApi).mockRejectedValue({ status: 0 });
	await nextPoll();
	answer("second", "committed late", "first");
	await nextPoll();
	await nextPoll();
	expect(heard).toEqual(["first", "second", "committed late"]);

	stop();
	jest.mocked(callApi).mockClear();
	await nextPoll();
	expect(callApi).not.toHaveBeenCalled();
});
