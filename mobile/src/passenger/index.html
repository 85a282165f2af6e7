<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="robots" content="noindex, nofollow" />
		<meta name="color-scheme" content="light dark" />
		<title>Where is my bus?</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="/passenger/page.css" />
		<script type="module" src="/passenger/page.js"></script>
	</head>
	<body>
		<main>
			<div id="notice" role="alert"></div>
			<div id="summary" aria-live="polite"><h1>Finding your bus…</h1></div>
			<div id="details"></div>
			<noscript>This page needs JavaScript.</noscript>
		</main>
		<aside class="map-root" aria-label="Map" hidden><div id="map"></div></aside>
	</body>
</html>
