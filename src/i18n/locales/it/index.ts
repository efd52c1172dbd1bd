import common from "./common.json";
import history from "./history.json";
import info from "./info.json";
import input from "./input.json";
import report from "./report.json";
import result from "./result.json";
import settings from "./settings.json";

export const catalogue = {
  ...common,
  ...history,
  ...info,
  ...input,
  ...report,
  ...result,
  ...settings,
};
