const reactNativeResolver = require("@react-native/jest-preset/jest/resolver");

module.exports = (request, options) => {
	const isWorklets = [options.basedir, request].some((path) => path.includes("react-native-worklets"));
	const extensions = options.extensions?.filter((extension) => !isWorklets || !extension.includes("native"));
	return reactNativeResolver(request, { ...options, extensions });
};
