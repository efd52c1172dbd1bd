import { OpenSourceScreen } from "../src/screens/info/OpenSourceScreen";

export default OpenSourceScreen;
