import type { HelmetOptions } from "helmet";

import { type Config, isEncrypted } from "../config";

export const securityHeaders = (config: Config): HelmetOptions => {
	const tileHost = /^https?:\/\/[^/]+/.exec(config.MAP_TILE_URL ?? "")?.[0].replace("{s}", "*");
	return {
		contentSecurityPolicy: {
			useDefaults: false,
			directives: {
				defaultSrc: ["'self'"],
				// React Native for Web and Leaflet write their styles at run time.
				styleSrc: ["'self'", "'unsafe-inline'"],
				imgSrc: ["'self'", "data:", "blob:", ...(tileHost ? [tileHost] : [])],
				connectSrc: ["'self'", "data:", "blob:"],
				objectSrc: ["'none'"],
				baseUri: ["'none'"],
				formAction: ["'self'"],
				frameAncestors: ["'none'"],
			},
		},
		strictTransportSecurity: isEncrypted(config),
	};
};
