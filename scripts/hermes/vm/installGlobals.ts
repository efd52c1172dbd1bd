import { fromBase64 } from "@exodus/bytes/base64.js";
import { TextDecoder, TextEncoder } from "@exodus/bytes/encoding-lite.js";

import { decodeLatin1 } from "../../../src/analysis/bytes/text";

// The app's runtime has these globals, and the Hermes CLI does not.
Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  atob: (text: string) => decodeLatin1(fromBase64(text)),
});
