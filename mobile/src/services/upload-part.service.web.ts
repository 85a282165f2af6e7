export const uploadPart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
