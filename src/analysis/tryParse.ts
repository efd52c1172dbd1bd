export { tryParse } from "./errors";
