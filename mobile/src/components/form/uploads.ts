/** Each picture field's uploads. They resolve to whether every picture is in the form. */
const fields = new Set<() => Promise<boolean>>();

/** Holds back Save until the field's pictures are uploaded or removed. Returns how to stop. */
export const holdSaveFor = (areAllUploaded: () => Promise<boolean>): (() => void) => {
	fields.add(areAllUploaded);
	return () => void fields.delete(areAllUploaded);
};

export const haveUploadsWorked = async (): Promise<boolean> =>
	(await Promise.all([...fields].map((areAllUploaded) => areAllUploaded()))).every(Boolean);
