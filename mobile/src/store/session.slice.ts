import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SessionState {
	status: "loading" | "signedOut" | "signedIn";
	/** How many sign-ins have ended since the app was opened. */
	endedSignIns: number;
	isOffline: boolean;
	isInBackground: boolean;
	/** The writes that got no answer, and whose outcome is still being asked for. */
	unsettledWrites: number;
	/** Goes up whenever what is on screen may be out of date: after a save, or on reconnecting. */
	revision: number;
}

const initialState: SessionState = {
	status: "loading",
	endedSignIns: 0,
	isOffline: false,
	isInBackground: false,
	unsettledWrites: 0,
	revision: 0,
};

export const sessionSlice = createSlice({
	name: "session",
	initialState,
	reducers: {
		statusChanged: (state, { payload }: PayloadAction<SessionState["status"]>) => {
			if (state.status === "signedIn" && payload === "signedOut") state.endedSignIns++;
			state.status = payload;
		},
		connectionChanged: (state, { payload: isOffline }: PayloadAction<boolean>) => {
			state.isOffline = isOffline;
			if (!isOffline) state.revision++;
		},
		wentToBackground: (state) => void (state.isInBackground = true),
		cameForward: (state) => {
			state.isInBackground = false;
			state.revision++;
		},
		writeUnanswered: (state) => void state.unsettledWrites++,
		writeSettled: (state) => void state.unsettledWrites--,
		dataChanged: (state) => void state.revision++,
	},
});

export const {
	statusChanged,
	connectionChanged,
	wentToBackground,
	cameForward,
	writeUnanswered,
	writeSettled,
	dataChanged,
} = sessionSlice.actions;
