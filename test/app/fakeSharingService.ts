import { defineService, readTemporaryFile } from "./operations";
import { phone } from "./phone";

export function createFakeSharingService() {
  return defineService("sharing", {
    shareImage: (uri) => phone.sharedItems.push(readTemporaryFile(uri)),
    shareText: (text) => phone.sharedItems.push(text),
  });
}
