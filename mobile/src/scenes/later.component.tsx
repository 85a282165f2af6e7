import { type ComponentType, createElement, type ReactElement, use, useDeferredValue } from "react";

import { Loading } from "@/components/states.component";

import type * as LaterScenes from "./later-scenes";

type Scenes = typeof LaterScenes;

let loaded: Scenes | undefined;
let loading: Promise<Scenes> | undefined;
const load = (): Promise<Scenes> =>
	(loading ??= import("./later-scenes").then((scenes) => (loaded = scenes)));

/** A scene that the web build fetches only when the first such scene is opened. */
export const later = <Name extends keyof Scenes>(name: Name): Scenes[Name] => {
	const LaterScene = (props: object): ReactElement => {
		// In place of Suspense, whose fallback React shows for 300 ms however soon the scenes arrive.
		if (!useDeferredValue(true, loaded !== undefined)) return <Loading />;
		return createElement((loaded ?? use(load()))[name] as ComponentType, props);
	};
	return LaterScene as Scenes[Name];
};
