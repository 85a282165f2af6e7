import { type ComponentType, createElement, type ReactElement, use } from "react";

import { Loading } from "@/components/states.component";
import { WhileFetching } from "@/components/while-fetching.component";

import type * as LaterScenes from "./later-scenes";

type Scenes = typeof LaterScenes;

let loaded: Scenes | undefined;
let loading: Promise<Scenes> | undefined;
const load = (): Promise<Scenes> =>
	(loading ??= import("./later-scenes").then((scenes) => (loaded = scenes)));

/** A scene that the web build fetches only when the first such scene is opened. */
export const later = <Name extends keyof Scenes>(name: Name): Scenes[Name] => {
	const Scene = (props: object): ReactElement =>
		createElement((loaded ?? use(load()))[name] as ComponentType, props);
	const LaterScene = (props: object): ReactElement => (
		<WhileFetching fallback={<Loading />} isFetched={loaded !== undefined}>
			<Scene {...props} />
		</WhileFetching>
	);
	return LaterScene as Scenes[Name];
};
