import { PrivacyScreen } from "../src/screens/info/PrivacyScreen";

export default PrivacyScreen;
