module.exports = { ...require("../../babel.config.cjs"), plugins: ["./keepRuntimeImports.cjs"] };
