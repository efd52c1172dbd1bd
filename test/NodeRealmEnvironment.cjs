const { TestEnvironment } = require("jest-environment-node");

/** ONNX Runtime and node:crypto reject typed arrays from Jest's own realm, so share Node's. */
module.exports = class NodeRealmEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array });
  }
};
