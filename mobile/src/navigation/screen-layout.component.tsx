import { type ReactElement, type ReactNode, Suspense } from "react";

import { ModuleContext } from "@/components/rail.context";
import { Loading } from "@/components/states.component";
import { MODULES } from "@/scenes/shared/modules";

import { FaultBoundary } from "./fault-boundary.component";
import { ScreenCover } from "./screen-cover.component";

export const screenLayout = ({
	route,
	children,
}: {
	route: { name: string };
	children: ReactNode;
}): ReactElement => (
	<ScreenCover>
		<ModuleContext value={MODULES.some(({ name }) => name === route.name)}>
			<FaultBoundary>
				<Suspense fallback={<Loading />}>{children}</Suspense>
			</FaultBoundary>
		</ModuleContext>
	</ScreenCover>
);
