import { NotFoundScreen } from "../src/screens/root/NotFoundScreen";

export default NotFoundScreen;
