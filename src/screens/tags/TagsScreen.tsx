import { Redirect } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isLocationField } from "../../analysis/details/location";
import type { FileTags } from "../../analysis/details/readFileTags";
import type { Check } from "../../checks/Check";
import { CheckLoader } from "../../components/check/CheckLoader";
import { Button, ButtonRow } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { SearchField } from "../../components/common/SearchField";
import { Spinner } from "../../components/common/Spinner";
import { Column } from "../../components/layout/Column";
import { BottomBar } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useCloseScreen } from "../../components/layout/useCloseScreen";
import { useCopyText } from "../../hooks/useCopyText";
import { useFileTags } from "../../hooks/useFileTags";
import { formatCheckName } from "../../i18n/formatting/fileText";
import { useIsPremium } from "../../store/AppContext";
import { useOpenResult } from "../../store/useCheck";
import { filterTagGroups, formatTagGroups, groupTags } from "./tagGroups";
import { TagList } from "./TagList";
import { useReopenedFile } from "./useReopenedFile";

export function TagsScreen(): ReactNode {
  const { t } = useTranslation();
  if (!useIsPremium()) return <Redirect href="/paywall" />;
  return (
    <CheckLoader title={t("tags.title")}>{(check) => <TagsLoader check={check} />}</CheckLoader>
  );
}

/** Reads the tags from the open file, and asks for the file if the app no longer has it. */
function TagsLoader({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { uri: reopenedUri, isPicking, pickFile } = useReopenedFile(check.sha256);
  const openUri = useOpenResult(check.id)?.file.uri;
  const lookup = useFileTags(reopenedUri ?? openUri);

  if (lookup.status === "loaded" && lookup.tags.length > 0) return <TagBrowser {...lookup} />;

  const isLoading = isPicking || lookup.status === "loading";
  const isFileNeeded = !isLoading && lookup.status !== "loaded";
  return (
    <>
      <ScreenHeader title={t("tags.title")} />
      {isLoading && (
        <View className="flex-1 justify-center">
          <Spinner />
        </View>
      )}
      {lookup.status === "loaded" && (
        <EmptyState
          icon="pricetags-outline"
          title={t("tags.emptyTitle")}
          body={t("tags.emptyBody")}
          action={{ label: t("common.close"), variant: "secondary", onPress: closeScreen }}
        />
      )}
      {isFileNeeded && (
        <>
          <EmptyState
            icon={lookup.status === "failed" ? "warning-outline" : "pricetags-outline"}
            title={t(lookup.status === "failed" ? "tags.failedTitle" : "tags.closedTitle")}
            body={t("tags.closedBody", { fileName: formatCheckName(t, check) })}
          />
          <BottomBar>
            <ButtonRow>
              <Button icon="images" label={t("source.photos")} onPress={() => pickFile("photos")} />
              <Button
                variant="secondary"
                icon="folder-open-outline"
                label={t("source.files")}
                onPress={() => pickFile("files")}
              />
            </ButtonRow>
          </BottomBar>
        </>
      )}
    </>
  );
}

function TagBrowser({ tags, location }: FileTags): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [query, setQuery] = useState("");
  const appliedQuery = useDeferredValue(query.trim());
  const allGroups = useMemo(() => groupTags(t, tags), [t, tags]);
  const groups = useMemo(() => filterTagGroups(allGroups, appliedQuery), [allGroups, appliedQuery]);

  function copyTags(): void {
    const hasLocation = groups.some((group) => group.tags.some(isLocationField));
    void copyText(
      formatTagGroups(groups),
      hasLocation ? t("tags.copiedWithoutLocation") : undefined,
    );
  }

  const canCopy = groups.some((group) => !group.tags.every(isLocationField));
  return (
    <>
      <ScreenHeader
        title={t("tags.title")}
        action={
          canCopy
            ? { icon: "copy-outline", label: t("tags.copyAll"), onPress: copyTags }
            : undefined
        }
      />
      <Column className="pb-1">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t("tags.search", { count: tags.length })}
        />
      </Column>
      {groups.length > 0 ? (
        <TagList groups={groups} coordinates={appliedQuery ? null : location.coordinates} />
      ) : (
        <EmptyState
          icon="search"
          title={t("tags.noMatchTitle")}
          body={t("tags.noMatchBody")}
          action={{ label: t("tags.showAll"), variant: "secondary", onPress: () => setQuery("") }}
        />
      )}
    </>
  );
}
