import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  getCredentialsState,
  isSignedByCamera,
  type CredentialsState,
} from "../../analysis/c2pa/credentialsState";
import type { Check } from "../../checks/Check";
import { describeCredentials } from "../../i18n/descriptions/describeCredentials";
import { TINT_ALPHA, type ColorName } from "../../styles/tokens";
import { useTheme } from "../../styles/useTheme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";

interface Appearance {
  icon: IconName;
  color: ColorName;
}

const CAMERA_APPEARANCE: Appearance = { icon: "ribbon-outline", color: "verdictNoTraces" };

const STATE_APPEARANCES: Record<CredentialsState, Appearance> = {
  verified: { icon: "ribbon-outline", color: "foregroundMuted" },
  intact: { icon: "help-circle-outline", color: "foregroundMuted" },
  changed: { icon: "warning-outline", color: "verdictLikelyAi" },
  invalid: { icon: "warning-outline", color: "verdictLikelyAi" },
  location_removed: { icon: "help-circle-outline", color: "verdictLikelyAi" },
  unchecked: { icon: "help-circle-outline", color: "foregroundMuted" },
};

/** Credentials that declare AI state their signature in their evidence row instead. */
export function hasCredentialsBanner({ credentials, evidence }: Check): boolean {
  const hasDeclaration = evidence.some(({ source, kind }) => source === "c2pa" && kind === "proof");
  return credentials !== null && !credentials.isEmbedded && !hasDeclaration;
}

/** States how far the file's own credentials can be relied on. */
export function CredentialsBanner({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { credentials } = check;
  if (!credentials || !hasCredentialsBanner(check)) return null;

  const { title, body } = describeCredentials(t, credentials);
  const { icon, color } = isSignedByCamera(credentials)
    ? CAMERA_APPEARANCE
    : STATE_APPEARANCES[getCredentialsState(credentials)];

  return (
    <View
      accessible
      className="flex-row gap-3 rounded-card px-4 py-3.5"
      style={{ backgroundColor: colors[color] + TINT_ALPHA }}
    >
      <Icon name={icon} size={22} color={color} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {body}
        </AppText>
      </View>
    </View>
  );
}
