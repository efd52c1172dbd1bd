import { Redirect, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, View } from "react-native";

import type { Check } from "../../checks/Check";
import { CheckLoader } from "../../components/check/CheckLoader";
import { AppText } from "../../components/common/AppText";
import { AppTextInput } from "../../components/common/AppTextInput";
import { Button } from "../../components/common/Button";
import { Column } from "../../components/layout/Column";
import { MessageSheet } from "../../components/layout/MessageSheet";
import { BottomBar } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useCloseScreen } from "../../components/layout/useCloseScreen";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useApp, useIsPremium } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";

const MAX_NOTE_LENGTH = 2000;

export function NoteScreen(): ReactNode {
  const { t } = useTranslation();
  return <CheckLoader title={t("note.title")}>{(check) => <NoteForm check={check} />}</CheckLoader>;
}

function NoteForm({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const { saveNote } = useApp().history.getState();
  const closeScreen = useCloseScreen();
  // Read once, so that the end of Premium does not discard text that is being typed.
  const [isAllowed] = useState(useIsPremium() || !!check.note);
  const [text, setText] = useState(check.note ?? "");
  const [isSaved, setIsSaved] = useState(false);
  const [isSaving, submitNote] = useBusyAction(() =>
    saveNote(check.id, text).then(() => setIsSaved(true), showFailure(t("note.saveFailed"))),
  );
  const isTooLong = text.length > MAX_NOTE_LENGTH;
  const lengthValues = { length: text.length, maxLength: MAX_NOTE_LENGTH };

  // The screen can close only after the render that disables the discard prompt.
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [closeScreen, isSaved]);

  if (!isAllowed) return <Redirect href="/paywall" />;

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <ScreenHeader title={t("note.title")} exit="close" />
      <Column className="flex-1 gap-2 pb-3">
        <View className="max-h-[280px] flex-1 rounded-card bg-surface">
          <AppTextInput
            multiline
            autoFocus
            aria-label={t("note.title")}
            placeholder={t("note.hint")}
            textAlignVertical="top"
            value={text}
            onChangeText={setText}
            className="flex-1 p-4"
          />
        </View>
        <AppText variant="caption" color={isTooLong ? "verdictAiGenerated" : "foregroundMuted"}>
          {isTooLong ? t("note.tooLong", lengthValues) : t("note.storage")}
        </AppText>
      </Column>
      <BottomBar>
        <Button
          label={t("note.save")}
          isBusy={isSaving}
          isDisabled={isTooLong}
          onPress={submitNote}
        />
      </BottomBar>
      <DiscardPrompt isEnabled={!isSaved && text.trim() !== (check.note ?? "")} />
    </KeyboardAvoidingView>
  );
}

/** Asks for confirmation when the user leaves the screen in any way. */
function DiscardPrompt({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <MessageSheet
      icon="create-outline"
      title={t("note.discardTitle")}
      actions={[
        { label: t("note.keepEditing"), onPress: () => setBlockedAction(null) },
        { label: t("note.discard"), onPress: () => navigation.dispatch(blockedAction) },
      ]}
      onClose={() => setBlockedAction(null)}
    />
  );
}
