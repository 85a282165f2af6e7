import { NavigationContext } from "@react-navigation/native";
import { Mutex } from "async-mutex";
import { useContext, useEffect, useRef, useState } from "react";

import { type ApiFailure, asFailure } from "@/services/api-failure";
import type { ChosenPhoto } from "@/services/choose-photos.service";
import { uploadPhoto } from "@/services/photo.service";

import { holdSaveFor } from "./uploads";

/** A chosen picture that is not in the form yet. */
export interface Upload {
	photo: ChosenPhoto;
	failure?: ApiFailure;
}

interface Uploads {
	uploads: Upload[];
	/** Also tries a failed one again. */
	start(photo: ChosenPhoto): void;
	drop(photo: ChosenPhoto): void;
}

/** Uploads one picture at a time, so that a weak link is not shared. One that fails does not stop the others. */
export const useUploads = (onUploaded: (photoId: string) => void): Uploads => {
	const [turns] = useState(() => new Mutex());
	const [uploads, setUploads] = useState<Upload[]>([]);
	// Uploads finish between renders.
	const latest = useRef(uploads);
	const change = (next: Upload[]): void => setUploads((latest.current = next));
	const isWanted = (photo: ChosenPhoto): boolean => latest.current.some((other) => other.photo === photo);
	const drop = (photo: ChosenPhoto): void => change(latest.current.filter((other) => other.photo !== photo));
	const update = (upload: Upload): void =>
		change(latest.current.map((other) => (other.photo === upload.photo ? upload : other)));

	const navigation = useContext(NavigationContext);
	useEffect(
		() =>
			holdSaveFor(async () => {
				if (navigation?.isFocused() === false) return true;
				return turns.runExclusive(() => latest.current.length === 0);
			}),
		[navigation, turns],
	);

	const upload = async (photo: ChosenPhoto): Promise<void> => {
		try {
			const photoId = isWanted(photo) && (await uploadPhoto(photo));
			if (photoId && isWanted(photo)) onUploaded(photoId);
			drop(photo);
		} catch (error) {
			update({ photo, failure: asFailure(error) });
		}
	};
	return {
		uploads,
		drop,
		start: (photo) => {
			if (isWanted(photo)) update({ photo });
			else change([...latest.current, { photo }]);
			void turns.runExclusive(() => upload(photo));
		},
	};
};
