import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { Evidence } from "../../analysis/Evidence";
import type { Check } from "../../checks/Check";
import {
  getPictureRegion,
  getPreviewAspectRatio,
  listPreviewFindings,
  WHOLE_REGION,
} from "../../checks/pictureRegions";
import { getEvidenceIcon } from "../../components/check/appearance";
import { CheckLoader } from "../../components/check/CheckLoader";
import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { ChoiceChip } from "../../components/common/ChoiceChip";
import { BottomBar } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { fitRect, projectRegion } from "../../components/media/frameLayout";
import { useSourceSearch } from "../../hooks/useSourceSearch";
import { describeEvidence } from "../../i18n/descriptions/describeEvidence";
import { formatCheckName, joinDetails } from "../../i18n/formatting/fileText";
import { usePictureUri } from "../../store/useCheck";
import { useZoom } from "./useZoom";
import { ZoomablePicture } from "./ZoomablePicture";

/** The part of the viewport that a selected mark spans. */
const MARK_VIEWPORT_FRACTION = 0.4;
const ZOOM_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function PictureScreen(): ReactNode {
  return <CheckLoader>{(check) => <Viewer check={check} />}</CheckLoader>;
}

function Viewer({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const hasPicture = usePictureUri(check) !== null;
  const findings = hasPicture ? listPreviewFindings(check) : [];
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const contentRect = fitRect(getPreviewAspectRatio(check), viewport, "contain");
  const { transform, gesture, zoomToRect, zoomByFactor } = useZoom(viewport, contentRect);
  const [isSharing, sharePicture] = useSourceSearch(check);

  const selectedFinding = findings[selectedIndex];
  const examinedRegion = check.deepRun && hasPicture ? getPictureRegion(check) : null;

  function selectFinding(index: number): void {
    const { region, pictureRegion = WHOLE_REGION } = findings[index]!;
    setSelectedIndex(index);
    zoomToRect(
      projectRegion(region ?? pictureRegion, contentRect),
      region ? MARK_VIEWPORT_FRACTION : 1,
    );
  }

  return (
    <>
      <ScreenHeader title={formatCheckName(t, check)} exit="close" />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t("viewer.zoom")}
          accessibilityActions={ZOOM_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            zoomByFactor(nativeEvent.actionName === "increment" ? 2 : 0.5)
          }
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          collapsable={false}
          className="mb-3 flex-1 overflow-hidden"
        >
          <ZoomablePicture
            check={check}
            contentRect={contentRect}
            transform={transform}
            pictureRegion={
              selectedFinding ? (selectedFinding.pictureRegion ?? null) : examinedRegion
            }
            markRegion={selectedFinding?.region ?? null}
          />
        </View>
      </GestureDetector>
      {selectedFinding && (
        <FindingPicker
          check={check}
          findings={findings}
          selectedFinding={selectedFinding}
          onSelect={selectFinding}
        />
      )}
      {hasPicture && (
        <BottomBar>
          <Button
            variant="secondary"
            icon="search"
            label={t("viewer.findSource")}
            isBusy={isSharing}
            onPress={sharePicture}
          />
        </BottomBar>
      )}
    </>
  );
}

interface FindingPickerProps {
  check: Check;
  findings: Evidence[];
  selectedFinding: Evidence;
  onSelect: (index: number) => void;
}

function FindingPicker({
  check,
  findings,
  selectedFinding,
  onSelect,
}: FindingPickerProps): ReactNode {
  const { t } = useTranslation();
  const { summary, location } = describeEvidence(t, selectedFinding, check);

  /** Only the first chip names a tool, unless two chips would then read the same. */
  function getChipLabel(evidence: Evidence): string {
    const isUnique = findings.filter(({ finding }) => finding === evidence.finding).length === 1;
    return isUnique && evidence !== findings[0]
      ? t(`evidence.title.${evidence.finding}`)
      : describeEvidence(t, evidence, check).title;
  }

  return (
    <View className="gap-1 pb-3">
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-2 px-screenMargin"
      >
        {findings.map((finding, index) => (
          <ChoiceChip
            key={index}
            icon={getEvidenceIcon(finding)}
            label={getChipLabel(finding)}
            isSelected={finding === selectedFinding}
            onPress={() => onSelect(index)}
          />
        ))}
      </ScrollView>
      {/* Two lines are reserved, so that another selection does not resize the viewport. */}
      <AppText
        variant="caption"
        color="foregroundMuted"
        className="min-h-9 px-screenMargin text-center"
      >
        {joinDetails([location, summary])}
      </AppText>
    </View>
  );
}
