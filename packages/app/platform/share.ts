import { Share } from "react-native";

/** Opens the system's share sheet. Rejects if the text could not be passed on. */
export async function shareText(title: string, message: string): Promise<"shared" | "copied"> {
  await Share.share({ title, message }, { subject: title });
  return "shared";
}
