import { getLocales } from "expo-localization";
import { createMMKV } from "react-native-mmkv";
import type { Services } from "../atoms/services";
import { notify } from "../components/notices";
import { createHttpGenerator } from "../generator/http-generator";
import { backend, isOnline } from "./backend";
import { placeFromLocales } from "./device-place";
import { newId } from "./new-id";

export const deviceServices = (): Services => ({
  storage: createMMKV({ id: "finder" }),
  generator: createHttpGenerator(backend, isOnline),
  devicePlace: placeFromLocales(getLocales()),
  newId,
  sendEvent(name, installId) {
    // An event that fails is dropped.
    backend.post("/events", { name }, { headers: { "X-Install-Id": installId } }).catch(() => {});
  },
  // Deferred, since the records are first read and repaired during a render.
  onWriteFailed: () => setTimeout(() => notify("notices.storageFull")),
});
