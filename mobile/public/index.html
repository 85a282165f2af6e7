<!doctype html>
<html lang="en-IN">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<meta name="color-scheme" content="light dark" />
		<title>Bus Console</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			/* UI Kitten removes outlines. Text boxes show focus by their border. */
			:focus-visible:not(input, textarea, [data-screen]) {
				outline: 2px solid #7387d7 !important;
				outline-offset: -2px;
			}
		</style>
	</head>
	<body>
		<noscript>Bus Console needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
