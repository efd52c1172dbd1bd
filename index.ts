import { createNativeServices } from "./src/native/createNativeServices";
import { registerApp } from "./src/registerApp";

registerApp(createNativeServices());
