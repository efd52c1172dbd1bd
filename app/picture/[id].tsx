import { PictureScreen } from "../../src/screens/picture/PictureScreen";

export default PictureScreen;
