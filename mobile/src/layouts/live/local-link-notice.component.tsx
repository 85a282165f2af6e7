import { isLoopbackHost } from "@bus-console/domain/server-address";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";

export const LocalLinkNotice = ({ url }: { url: string }): ReactElement | null =>
	isLoopbackHost(new URL(url).hostname) ? (
		<Notice
			tone="warning"
			message="This link opens only on this computer. Passengers can open it once the server has a public address."
		/>
	) : null;
