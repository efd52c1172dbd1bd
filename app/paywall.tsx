import { PaywallScreen } from "../src/screens/paywall/PaywallScreen";

export default PaywallScreen;
