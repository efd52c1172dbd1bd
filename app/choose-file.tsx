import { ChooseFileScreen } from "../src/screens/batch/ChooseFileScreen";

export default ChooseFileScreen;
