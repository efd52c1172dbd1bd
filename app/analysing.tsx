import { AnalysingScreen } from "../src/screens/analysing/AnalysingScreen";

export default AnalysingScreen;
