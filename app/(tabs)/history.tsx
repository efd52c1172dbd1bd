import { HistoryScreen } from "../../src/screens/history/HistoryScreen";

export default HistoryScreen;
