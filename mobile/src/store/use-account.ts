import type { Account } from "@bus-console/domain/contract/auth";
import { type Endpoint, mayCall } from "@bus-console/domain/contract/endpoint";
import { createContext, useContext } from "react";

export const AccountContext = createContext<Account | undefined>(undefined);

/** For screens behind the sign-in. */
export const useAccount = (): Account => {
	const account = useContext(AccountContext);
	if (!account) throw new Error("Nobody is signed in");
	return account;
};

/** Whether to offer an action. The contract that answers is the one that the server enforces. */
export const useCan = (endpoint: Endpoint): boolean => {
	const { member } = useAccount();
	return member !== null && mayCall(member, endpoint);
};
