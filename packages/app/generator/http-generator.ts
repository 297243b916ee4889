import type { ErrorCode } from "@finder/core";
import { type AxiosInstance, isAxiosError } from "axios";
import { utcOffsetMinutes } from "../storage/install";
import { GeneratorError, type RecipeGenerator } from "./recipe-generator";

function codeOf(error: unknown): ErrorCode {
  if (!isAxiosError(error)) return "server";
  if (error.code === "ETIMEDOUT") return "timeout";
  return error.response?.status === 429 ? "rate_limited" : "server";
}

export const createHttpGenerator = (
  backend: AxiosInstance,
  isOnline: () => Promise<boolean>,
): RecipeGenerator => ({
  isOnline,

  async generate({ installId, requestId, body, signal }) {
    const headers = {
      "X-Install-Id": installId,
      "X-Request-Id": requestId,
      "X-Utc-Offset": String(utcOffsetMinutes()),
    };
    try {
      return (await backend.post("/generate", body, { headers, signal })).data;
    } catch (error) {
      throw new GeneratorError(codeOf(error));
    }
  },
});
