import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { later } from "@/scenes/later.component";
import { screen, type ScreenEntry } from "@/scenes/shared/screens";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Members: undefined;
		NewDriver: undefined;
		MemberEditor: { id?: string } | undefined;
	}
}

export const memberScreens: ScreenEntry[] = [
	screen("Members", "members", ADMIN, later("MemberListScene")),
	screen("NewDriver", "members/new-driver", ADMIN, later("NewDriverScene")),
	screen("MemberEditor", "members/edit/:id?", ADMIN, later("MemberEditorScene")),
];
