import type { HelmetOptions } from "helmet";

import { type Config, isEncrypted } from "../config";

export const pageHeaders = (config: Config): HelmetOptions => {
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

/** A reply of the API is never a page. The headers for one would be most of what a driver's phone receives. */
export const apiHeaders = (config: Config): HelmetOptions => ({
	contentSecurityPolicy: {
		useDefaults: false,
		directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
	},
	strictTransportSecurity: isEncrypted(config),
	crossOriginOpenerPolicy: false,
	originAgentCluster: false,
	referrerPolicy: false,
	xDnsPrefetchControl: false,
	xDownloadOptions: false,
	xFrameOptions: false,
	xPermittedCrossDomainPolicies: false,
	xXssProtection: false,
});
