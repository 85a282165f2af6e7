import type { ReactElement } from "react";

import { PromptHost } from "./prompts.component";
import { SheetFrame, type SheetProps } from "./sheet-frame.component";

/** A sheet that is open for as long as it is rendered. */
export const Sheet = ({ children, ...props }: SheetProps): ReactElement => (
	<SheetFrame {...props}>
		{children}
		<PromptHost />
	</SheetFrame>
);
