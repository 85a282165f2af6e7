const projectFor = (platform) => {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	const { watchPlugins, ...project } = preset;
	return {
		...project,
		roots: ["<rootDir>/src"],
		// Picks the libraries' JavaScript twins of their native parts.
		resolver: "<rootDir>/src/testing/resolver.js",
		setupFiles: [
			...preset.setupFiles,
			"react-native-gesture-handler/jestSetup",
			"<rootDir>/src/testing/native-mocks.js",
		],
		moduleNameMapper: {
			...preset.moduleNameMapper,
			"^@/(.*)$": "<rootDir>/src/$1",
			"^axios$": require.resolve("axios"),
		},
		transformIgnorePatterns: [
			"/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@ui-kitten|@gorhom|@reduxjs|react-redux|immer|standard-navigation|gifted-charts-core|cheap-ruler|escape-goat|@date-fns))",
		],
	};
};

module.exports = {
	projects: ["ios", "android"].map(projectFor),
	testTimeout: 180_000,
	maxWorkers: 2,
};
