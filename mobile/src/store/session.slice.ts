import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SessionState {
	status: "loading" | "signedOut" | "signedIn";
	isOffline: boolean;
	/** Goes up whenever what is on screen may be out of date: after a save, or on reconnecting. */
	revision: number;
}

const initialState: SessionState = { status: "loading", isOffline: false, revision: 0 };

export const sessionSlice = createSlice({
	name: "session",
	initialState,
	reducers: {
		statusChanged: (state, { payload }: PayloadAction<SessionState["status"]>) =>
			void (state.status = payload),
		wentOffline: (state) => void (state.isOffline = true),
		cameOnline: (state) => {
			state.isOffline = false;
			state.revision++;
		},
		dataChanged: (state) => void state.revision++,
	},
});

export const { statusChanged, wentOffline, cameOnline, dataChanged } = sessionSlice.actions;
