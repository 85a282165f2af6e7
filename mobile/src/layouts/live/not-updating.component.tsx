import { formatInstant } from "@bus-console/domain/calendar";
import type { ReactElement } from "react";

import { Notice } from "@/components/notice.component";
import { canShow } from "@/components/states.component";
import type { Loadable } from "@/services/loadable";

/** A saved copy still says "Moving", so it must also say when that was. */
export const NotUpdating = ({ query }: { query: Loadable<{ now: string }> }): ReactElement | null =>
	query.failure && canShow(query.data, query.failure) ? (
		<Notice
			tone="warning"
			message={`Not updating. This is how things stood on ${formatInstant(query.data.now)}.`}
		/>
	) : null;
