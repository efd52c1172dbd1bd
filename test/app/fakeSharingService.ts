import { defineService, readTemporaryFile } from "./operations";
import { phone } from "./phone";

export function createFakeSharingService() {
  return defineService("sharing", {
    shareImage: (uri) => phone.sharedItems.push(readTemporaryFile(uri)),
    shareFile: (file) => phone.sharedItems.push(file),
    shareText: (text) => phone.sharedItems.push(text),
  });
}
