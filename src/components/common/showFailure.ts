import { toast } from "sonner-native";

/** Returns a rejection handler that logs the error and shows `message` in a toast. */
export function showFailure(message: string): (error: unknown) => void {
  return (error) => {
    console.warn(error);
    toast.error(message);
  };
}
