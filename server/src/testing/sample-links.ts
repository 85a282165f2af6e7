/** Fills a screen's path with ids from the demo. `read` answers a GET under /api. */
export const sampleLink = async (
	path: string,
	read: (path: string) => Promise<{ items: { id: string }[] }>,
) => {
	const collectionOf = (param: string) => {
		const named = param === "id" ? path.split("/")[0]! : `${param.replace("Id", "")}s`;
		return { live: "trips?state=in_progress", trips: "trips?state=scheduled" }[named] ?? named;
	};
	let link = path;
	for (const [placeholder, param] of path.matchAll(/:(\w+)\??/g)) {
		link = link.replace(placeholder, (await read(`/${collectionOf(param!)}`)).items[0]!.id);
	}
	return link;
};
