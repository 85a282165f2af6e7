import type { Access, Role } from "@bus-console/domain/contract/endpoint";

interface Person {
	userId: string;
	/** Null for a driver who joined by code. */
	email: string | null;
	tokenHash: string;
}

export interface UserActor extends Person {
	kind: "user";
}

export interface MemberActor extends Person {
	kind: "member";
	memberId: string;
	operatorId: string;
	role: Role;
	canSell: boolean;
}

export interface ChannelActor {
	kind: "channel";
	operatorId: string;
	/** The same for every key of one marketplace. */
	marketplace: string;
	marketplaceName: string;
	reachesUnownedRows: boolean;
}

export interface TrackerActor {
	kind: "tracker";
	operatorId: string;
}

export type PersonActor = UserActor | MemberActor;
export type Actor = PersonActor | ChannelActor | TrackerActor;

export type ActorFor<A extends Access> = A extends "public"
	? undefined
	: A extends "user"
		? PersonActor
		: A extends "channel"
			? ChannelActor
			: A extends "tracker"
				? TrackerActor
				: MemberActor;
