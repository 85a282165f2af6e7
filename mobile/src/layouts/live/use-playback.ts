import { useEffect, useEffectEvent, useState } from "react";

const FRAME_MS = 100;
/** A trip of any length plays in about half a minute. */
const FRAMES = 300;

/** Moves a slider's `step` on to `lastStep`. Playing from the end starts again. */
export const usePlayback = (
	step: number,
	lastStep: number,
	onStep: (step: number) => void,
): { isPlaying: boolean; toggle(): void } => {
	const [isPlaying, setIsPlaying] = useState(false);
	const onFrame = useEffectEvent(() => {
		if (step >= lastStep) setIsPlaying(false);
		else onStep(Math.min(lastStep, step + Math.ceil(lastStep / FRAMES)));
	});
	useEffect(() => {
		if (!isPlaying) return undefined;
		const timer = setInterval(() => onFrame(), FRAME_MS);
		return () => clearInterval(timer);
	}, [isPlaying]);
	return {
		isPlaying,
		toggle: () => {
			if (!isPlaying && step >= lastStep) onStep(0);
			setIsPlaying(!isPlaying);
		},
	};
};
