import { TermsScreen } from "../src/screens/info/TermsScreen";

export default TermsScreen;
