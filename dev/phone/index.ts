import { createElement } from "react";

import { createNativeServices } from "../../src/native/createNativeServices";
import { registerApp } from "../../src/registerApp";
import { createFakePurchaseService } from "../fakePurchaseService";
import { PhoneFrame } from "./PhoneFrame";

const purchases = createFakePurchaseService();

registerApp({ ...createNativeServices(), purchases }, ({ children }) =>
  createElement(PhoneFrame, { purchases }, children),
);
