import type { Role } from "@bus-console/domain/contract/endpoint";
import { type Member, memberEndpoints, memberLabel } from "@bus-console/domain/contract/members";
import { describeLostTrips } from "@bus-console/domain/members";

import { confirm } from "@/components/sheet/prompts.component";
import { callApi } from "@/services/api-client.service";

const ROLE_NOUNS: Record<Role, string> = { admin: "an admin", staff: "staff", driver: "a driver" };

/** Asks if the change takes a driver off trips, or takes away the asker's own rights. */
export const confirmRoleChange = async (member: Member, role: Role, isSelf: boolean): Promise<boolean> => {
	const duties = await callApi(memberEndpoints.duties, { id: member.id });
	// The server refuses this one, in its own words.
	if (duties.isLastAdmin) return true;
	const message = isSelf
		? "You lose your admin rights at once, and only another admin can give them back."
		: role !== "driver" && describeLostTrips(duties);
	if (!message) return true;
	return confirm({
		title: `Make ${isSelf ? "yourself" : memberLabel(member)} ${ROLE_NOUNS[role]}?`,
		message,
		confirmLabel: "Change role",
		tone: "danger",
	});
};
