import { ShareCardScreen } from "../../src/screens/shareCard/ShareCardScreen";

export default ShareCardScreen;
