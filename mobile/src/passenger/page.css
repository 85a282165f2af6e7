@import "leaflet/dist/leaflet.css";
@import "../components/map/leaflet/map.css";

/* The tokens of LOOK.md. The app's theme and font would not fit this page's size. */
:root {
	--card: #ffffff;
	--text: #222b45;
	--hint: #566280;
	--line: #c5cee0;
	--primary: #1c2c7b;
	--primary-text: #1c2c7b;
	--primary-tint: #e8edfc;
	--good: #197519;
	--end: #b12048;
	--caution: #855a00;
	--caution-tint: #fdf3dc;
}
@media (prefers-color-scheme: dark) {
	:root {
		--card: #222b45;
		--text: #ffffff;
		--hint: #aeb8d0;
		--line: #4a567a;
		--primary: #495caf;
		--primary-text: #b4c2f5;
		--primary-tint: #2b3770;
		--good: #86d986;
		--end: #ffa3b9;
		--caution: #f5c45e;
		--caution-tint: #453a22;
	}
}

body {
	display: flex;
	flex-direction: column-reverse;
	margin: 0;
	background: var(--card);
	color: var(--text);
	font:
		1rem/1.4 "Open Sans",
		"Noto Sans",
		system-ui,
		sans-serif;
}
main {
	box-sizing: border-box;
	padding: 16px;
	overflow-wrap: anywhere;
}
.map-root {
	position: relative;
	height: 48vh;
}
@media (min-width: 900px) {
	body {
		flex-direction: row;
		height: 100vh;
	}
	main {
		width: 420px;
		padding: 24px;
		overflow-y: auto;
	}
	.map-root {
		flex: 1;
		height: auto;
	}
}

h1,
p {
	margin: 0;
}
h1 {
	font-size: 1.35rem;
}
.hint {
	color: var(--hint);
	font-size: 0.875rem;
}
.warning {
	color: var(--caution);
}
#notice:not(:empty),
.yours {
	padding: 12px;
	border-radius: 10px;
}
#notice:not(:empty) {
	margin-bottom: 12px;
	background: var(--caution-tint);
}
.yours {
	margin-top: 12px;
	background: var(--primary-tint);
}
.yours strong {
	display: block;
	font-size: 1.1rem;
}
.bus {
	display: flex;
	flex-wrap: wrap;
	gap: 8px;
	align-items: center;
	justify-content: space-between;
	margin: 16px 0;
}
.call {
	padding: 11px 20px;
	border-radius: 22px;
	background: var(--primary);
	color: #ffffff;
	font-weight: 600;
	text-decoration: none;
}
.call:active {
	opacity: 0.8;
}

ol {
	margin: 0 0 0 6px;
	padding: 0;
	list-style: none;
}
li {
	--dot: var(--primary-text);
	position: relative;
	display: flex;
	gap: 12px;
	justify-content: space-between;
	padding: 0 0 14px 20px;
}
li::before,
li:not(:last-child)::after {
	content: "";
	position: absolute;
}
li::before {
	top: 5px;
	left: -6px;
	width: 12px;
	height: 12px;
	border-radius: 50%;
	background: var(--dot);
}
li::after {
	top: 17px;
	bottom: -5px;
	left: -1px;
	width: 2px;
	background: var(--line);
}
li:first-child {
	--dot: var(--good);
}
li:last-child {
	--dot: var(--end);
}
li.passed,
li.skipped {
	--dot: var(--line);
	color: var(--hint);
}
.times {
	flex: none;
	text-align: right;
}

.map-root .leaflet-container .leaflet-bar a {
	width: 44px;
	height: 44px;
	border-color: var(--line);
	background: var(--card);
	color: var(--primary-text);
	line-height: 44px;
}

/* Drawn here, in place of the app's icon font. */
.map-root .map-bus .map-dot {
	background: var(--fill) center / 18px no-repeat
		url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 18 18'%3E%3Cpath fill='white' fill-rule='evenodd' d='M5 1h8a2 2 0 0 1 2 2v14h-3v-2H6v2H3V3a2 2 0 0 1 2-2zm0 3v5h8V4zm0 7v2h2v-2zm6 0v2h2v-2z'/%3E%3C/svg%3E");
}
