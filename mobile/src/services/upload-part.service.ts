/** React Native's FormData streams a file that is described by its URI. */
export const uploadPart = async (uri: string): Promise<Blob> =>
	({ uri, name: "photo.jpg", type: "image/jpeg" }) as unknown as Blob;
