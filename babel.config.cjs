module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  env: {
    // Jest runs modules as CommonJS, where import() is unavailable.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
