import * as z from "zod";

/** A start that the operator can put right. Its message names the setting, never its value. */
export class SettingError extends Error {}

const PORT_RANGE = "expected a whole number from 0 to 65535";

const settingsSchema = z
  .object({
    PORT: z
      .string()
      .regex(/^\d+$/, PORT_RANGE)
      .transform(Number)
      .pipe(z.number().max(65_535, PORT_RANGE))
      .default(8787),
    HOST: z
      .union([z.ipv4(), z.ipv6(), z.hostname()], "expected an IP address or a host name")
      .default("127.0.0.1"),
    DATA_DIR: z.string().default(".data"),
    REDIS_URL: z
      .url({ protocol: /^rediss?$/, hostname: /./, error: "expected a redis:// or rediss:// URL" })
      .optional(),
    MODEL_URL: z
      .url({ protocol: /^https?$/, error: "expected an http:// or https:// URL" })
      .optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z
      .string()
      .regex(/^[!-~]+$/, "expected printable ASCII without spaces")
      .optional(),
  })
  .refine((env) => !env.MODEL_URL || env.MODEL_NAME, {
    path: ["MODEL_NAME"],
    error: "required with MODEL_URL",
  })
  .refine((env) => env.MODEL_URL || !(env.MODEL_NAME || env.MODEL_API_KEY), {
    path: ["MODEL_URL"],
    error: "required with MODEL_NAME or MODEL_API_KEY",
  });

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  // Service files and compose files often pass an unset variable as an empty one.
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new SettingError(
    error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"),
  );
}
