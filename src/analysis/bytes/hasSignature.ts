export { hasSignature } from "./byteArrays";
