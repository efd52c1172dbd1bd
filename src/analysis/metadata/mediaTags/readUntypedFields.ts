export { isText } from "../fields";
