import { openDatabaseAsync } from "expo-sqlite";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { DATABASE_NAME } from "../../src/checks/Database";
import { FREE_CHECK_IDS_KEY } from "../../src/checks/freeCheckCounter";
import { SectionTitle } from "../../src/components/common/AppText";
import { ChoiceChip } from "../../src/components/common/ChoiceChip";
import { TextButton } from "../../src/components/common/TextButton";
import { useApp } from "../../src/store/AppContext";
import type { App } from "../../src/store/createApp";
import { FAKE_STORE_MODES, type FakePurchaseService } from "../fakePurchaseService";

/** Sets the fake store's switches and resets the free-check counter. */
export function DevPanel({ purchases }: { purchases: FakePurchaseService }): ReactNode {
  const app = useApp();
  const { mode: selectedMode, isDelayed, entitlement } = useStore(purchases.state);
  const { pendingPlan } = entitlement;

  return (
    <View className="items-start p-5">
      <SectionTitle title="Fake store replies" />
      <View className="w-full flex-row flex-wrap gap-x-2">
        {FAKE_STORE_MODES.map((mode) => (
          <ChoiceChip
            key={mode}
            label={mode}
            isSelected={mode === selectedMode}
            onPress={() => purchases.state.setState({ mode })}
          />
        ))}
      </View>
      <TextButton
        label={isDelayed ? "Reply at once" : "Delay replies"}
        onPress={() => purchases.state.setState({ isDelayed: !isDelayed })}
      />
      <TextButton label="Grant Yearly" onPress={() => purchases.grantPlan("yearly")} />
      {pendingPlan && (
        <>
          <TextButton
            label="Approve the payment"
            onPress={() => purchases.grantPlan(pendingPlan)}
          />
          <TextButton label="Decline the payment" onPress={purchases.revokeEntitlement} />
        </>
      )}
      <TextButton label="Put Yearly on hold" onPress={() => purchases.suspendPlan("yearly")} />
      <TextButton label="Expire or refund" onPress={purchases.revokeEntitlement} />
      <TextButton label="Reset free checks" onPress={() => resetFreeChecks(app)} />
    </View>
  );
}

async function resetFreeChecks(app: App): Promise<void> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync("DELETE FROM freeChecks");
  await app.services.secureStore.setItem(FREE_CHECK_IDS_KEY, "[]");
  await app.usage.getState().reconcileUsage();
}
