/* The colours come from map-look.ts, as variables on the map's element. */
.map-root .leaflet-container {
	position: absolute;
	inset: 0;
	z-index: 0;
	background: var(--land);
	font: 12px/18px var(--font);
}
.map-root .map-placing {
	cursor: crosshair;
}
.map-root .leaflet-container img.leaflet-tile {
	mix-blend-mode: normal;
}
.map-root .map-tiles {
	filter: var(--tile-filter);
}
.map-root .leaflet-bottom {
	bottom: var(--covered);
}
.map-root .leaflet-container .leaflet-control-attribution,
.map-root .leaflet-control-scale-line {
	border-color: var(--town);
	background: var(--paper);
	color: var(--town);
	font-size: 10px;
	text-shadow: none;
}

.map-marker {
	--size: 14px;
	position: absolute;
	top: calc(var(--size) / -2);
	left: calc(var(--size) / -2);
	width: var(--size);
	height: var(--size);
}
.map-bus {
	--size: 26px;
}
.map-stop.map-selected {
	--size: 20px;
}
.map-bus.map-selected {
	--size: 32px;
}
.map-dot {
	display: grid;
	place-content: center;
	box-sizing: border-box;
	height: 100%;
	border: 2px solid white;
	border-radius: 50%;
	background: var(--fill);
	color: white;
	font: 14px/1 ionicons;
}
.map-event .map-dot {
	border-radius: 3px;
}
.map-selected .map-dot {
	outline: 3px solid var(--fill);
}
.map-anchor:hover {
	z-index: 1000000 !important;
}
/* As Leaflet's markerZoomAnimation option would, but that cannot change once the map is made. */
.map-crowded .leaflet-zoom-anim .map-anchor {
	visibility: hidden;
	transition: none;
}
@media (pointer: coarse) {
	.map-marker::before {
		content: "";
		position: absolute;
		inset: calc(var(--size) / 2 - 22px);
	}
}

/* A square turned on its one sharp corner, which stands on the point. */
.map-pin {
	--size: 30px;
	top: -36px;
	cursor: grab;
}
.map-pin .map-dot {
	border-bottom-left-radius: 0;
	outline: none;
	background: radial-gradient(circle, white 4px, var(--fill) 5px);
	transform: rotate(-45deg);
}

.map-name {
	position: absolute;
	top: calc(50% - 10px);
	left: calc(100% + 4px);
	max-width: 138px;
	padding: 0 5px;
	overflow: hidden;
	border: 1px solid var(--coast);
	border-radius: 6px;
	background: var(--paper);
	color: var(--city);
	text-overflow: ellipsis;
	white-space: nowrap;
}
.map-bus .map-name {
	border-color: var(--fill);
}
.map-name[data-side="left"] {
	right: calc(100% + 4px);
	left: auto;
}
.map-name:empty,
.map-marker:not(:hover) .map-name[data-side="none"] {
	display: none;
}

.map-city-stop {
	border-radius: 50%;
	background: var(--town);
}

.map-city-stop span {
	position: absolute;
	top: -5px;
	left: 9px;
	color: var(--town);
	font: 11px/16px var(--font);
	white-space: nowrap;
	text-shadow:
		0 0 3px var(--land),
		0 0 3px var(--land);
}
