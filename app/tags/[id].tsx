import { TagsScreen } from "../../src/screens/tags/TagsScreen";

export default TagsScreen;
