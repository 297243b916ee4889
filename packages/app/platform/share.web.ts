import { Share } from "react-native";

/** Where a browser has no share sheet, the text is copied instead. */
export async function shareText(title: string, message: string): Promise<"shared" | "copied"> {
  if (typeof navigator.share !== "function") {
    await navigator.clipboard.writeText(message);
    return "copied";
  }
  await Share.share({ title, message }).catch((error: Error) => {
    // Closing the sheet is no failure.
    if (error.name !== "AbortError") throw error;
  });
  return "shared";
}
