const running = new Set<Promise<void>>();

/** Holds back Save until `upload` has put its pictures in the form. */
export const holdSaveFor = (upload: Promise<void>): Promise<void> => {
	running.add(upload);
	return upload.finally(() => running.delete(upload));
};

export const haveUploadsWorked = (): Promise<boolean> =>
	Promise.all(running).then(
		() => true,
		() => false,
	);
