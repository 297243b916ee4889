import type { Messages } from "./en";

type DeepPartial<T> = { [Key in keyof T]?: T[Key] extends string ? string : DeepPartial<T[Key]> };

/** Only the texts that would read as foreign in a region. */
export type Overlay = DeepPartial<Messages>;
