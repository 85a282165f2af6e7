module.exports = {
	presets: ["babel-preset-expo"],
	// Metro splits the bundle at import(); Jest needs it turned into require.
	env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
