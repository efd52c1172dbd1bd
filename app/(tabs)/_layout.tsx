import { TabsLayout } from "../../src/screens/root/TabsLayout";

export default TabsLayout;
