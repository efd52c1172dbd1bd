import { BatchScreen } from "../../src/screens/batch/BatchScreen";

export default BatchScreen;
