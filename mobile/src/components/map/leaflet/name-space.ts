export interface Box {
	x: number;
	y: number;
	width: number;
	height: number;
}

const CELL = 128;

const overlap = (a: Box, b: Box): boolean =>
	a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

const cellsOf = ({ x, y, width, height }: Box): string[] => {
	const cells: string[] = [];
	for (let column = Math.floor(x / CELL); column * CELL <= x + width; column++)
		for (let row = Math.floor(y / CELL); row * CELL <= y + height; row++) cells.push(`${column},${row}`);
	return cells;
};

/** The room on a map that names have taken, in pixels. */
export class NameSpace<Taken extends Box = Box> {
	private readonly cells = new Map<string, Taken[]>();

	within(box: Box): Taken[] {
		const near = cellsOf(box).flatMap((cell) => this.cells.get(cell) ?? []);
		return [...new Set(near)].filter((other) => overlap(box, other));
	}

	isFree(box: Box): boolean {
		return cellsOf(box).every((cell) => !this.cells.get(cell)?.some((other) => overlap(box, other)));
	}

	take(box: Taken): void {
		for (const cell of cellsOf(box)) {
			if (!this.cells.has(cell)) this.cells.set(cell, []);
			this.cells.get(cell)?.push(box);
		}
	}
}
