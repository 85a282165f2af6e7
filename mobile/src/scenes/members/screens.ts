import { ADMIN } from "@bus-console/domain/contract/endpoint";

import { screen, type ScreenEntry } from "@/scenes/shared/screens";

import { MemberEditorScene } from "./member-editor.component";
import { MemberListScene } from "./member-list.component";
import { NewDriverScene } from "./new-driver.component";

declare module "@/scenes/shared/screens" {
	interface ScreenParams {
		Members: undefined;
		NewDriver: undefined;
		MemberEditor: { id?: string } | undefined;
	}
}

export const memberScreens: ScreenEntry[] = [
	screen("Members", "members", ADMIN, MemberListScene),
	screen("NewDriver", "members/new-driver", ADMIN, NewDriverScene),
	screen("MemberEditor", "members/edit/:id?", ADMIN, MemberEditorScene),
];
