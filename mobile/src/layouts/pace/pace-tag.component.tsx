import type { PaceMark } from "@bus-console/domain/contract/pace";
import { PACE_LABELS } from "@bus-console/domain/pace/describe";
import type { ReactElement } from "react";

import { Tag } from "@/components/chip.component";
import type { IconName } from "@/components/icon.component";
import type { Tone } from "@/components/theme";

export const PACE_LOOKS: Record<PaceMark, { tone: Tone; icon?: IconName }> = {
	behind: { tone: "warning", icon: "trending-down" },
	usual: { tone: "basic" },
	ahead: { tone: "success", icon: "trending-up" },
};

export const PaceTag = ({ mark }: { mark: PaceMark | null }): ReactElement | null =>
	mark && <Tag label={PACE_LABELS[mark]} {...PACE_LOOKS[mark]} />;
