import { ResultScreen } from "../../src/screens/result/ResultScreen";

export default ResultScreen;
