import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState, type ReactNode } from "react";
import { Modal, View } from "react-native";

import { TextButton } from "../../src/components/common/TextButton";
import { ThemeScope } from "../../src/screens/root/ThemeScope";
import type { FakePurchaseService } from "../fakePurchaseService";
import { DevPanel } from "../panel/DevPanel";

interface PhoneFrameProps {
  purchases: FakePurchaseService;
  children?: ReactNode;
}

/** Adds the panel to the development menu, so that nothing covers the app's controls. */
export function PhoneFrame({ purchases, children }: PhoneFrameProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const callback = (): void => setIsOpen(true);
    void registerDevMenuItems([{ name: "Fake store", callback, shouldCollapse: true }]);
  }, []);

  return (
    <>
      {children}
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <ThemeScope>
          <View className="flex-1 justify-center bg-background">
            <DevPanel purchases={purchases} />
            <TextButton label="Close" onPress={() => setIsOpen(false)} />
          </View>
        </ThemeScope>
      </Modal>
    </>
  );
}
