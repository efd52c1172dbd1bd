import { AboutVerdictsScreen } from "../src/screens/info/AboutVerdictsScreen";

export default AboutVerdictsScreen;
