import { configureStore } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";

import { api } from "./api";
import { sessionSlice } from "./session.slice";

export const store = configureStore({
	reducer: { session: sessionSlice.reducer, [api.reducerPath]: api.reducer },
	middleware: (defaults) =>
		defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
});

export type RootState = ReturnType<typeof store.getState>;

export const useAppSelector = useSelector.withTypes<RootState>();

export const useIsOffline = (): boolean => useAppSelector((state) => state.session.isOffline);
