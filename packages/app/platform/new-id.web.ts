import { getRandomValues } from "expo-crypto";

/** A version 4 UUID. Browsers withhold `randomUUID` from pages served over plain HTTP on a LAN. */
export const newId = (): string =>
  "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot) => {
    const [byte = 0] = getRandomValues(new Uint8Array(1));
    return (slot === "x" ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
