export { redirectSystemPath } from "../src/screens/root/redirectSystemPath";
