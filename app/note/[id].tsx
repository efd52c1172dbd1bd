import { NoteScreen } from "../../src/screens/note/NoteScreen";

export default NoteScreen;
