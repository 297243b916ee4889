import NetInfo from "@react-native-community/netinfo";
import axios from "axios";
import { Platform } from "react-native";
import { TIMEOUT_MS } from "../generator/recipe-generator";

// The backend serves the web build itself, so only phones need its address.
const baseURL =
  Platform.OS === "web" ? "" : (process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8787");

export const backend = axios.create({
  baseURL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

// Left alone, NetInfo polls a third party. Only `isConnected` is used, so it need not poll at all.
NetInfo.configure({ reachabilityUrl: `${baseURL}/health`, reachabilityShouldRun: () => false });

export const isOnline = async (): Promise<boolean> =>
  (await NetInfo.refresh()).isConnected !== false;
