import type { IconName } from "../../components/common/Icon";
import type { InputErrorCode } from "../../store/inputStore";

export const ERROR_ICONS: Record<InputErrorCode, IconName> = {
  unreadable: "document-outline",
  incomplete: "cut-outline",
  unsupported_format: "document-outline",
  too_large: "resize-outline",
  too_many_files: "albums-outline",
  password_protected: "lock-closed-outline",
  photo_access_denied: "images-outline",
  link_shared: "link-outline",
  premium_required: "diamond-outline",
  import_failed: "warning-outline",
  check_failed: "warning-outline",
};
