import { ReportScreen } from "../../src/screens/report/ReportScreen";

export default ReportScreen;
