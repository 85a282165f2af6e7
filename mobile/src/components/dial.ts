import { openURL } from "expo-linking";

import { attempt } from "./flash.component";

/** Opens the phone's own dialler. */
export const dial = (phone: string): Promise<boolean> => attempt(() => openURL(`tel:${phone}`));
