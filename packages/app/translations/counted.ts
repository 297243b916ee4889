type Counted<Key extends string> = Record<`${Key}_${"one" | "many" | "other"}`, string>;

/** A text's plural forms. The `many` of es, fr, pt and it is for millions, so it reads as `other`. */
export const counted = <Key extends string>(key: Key, one: string, other: string): Counted<Key> =>
  ({ [`${key}_one`]: one, [`${key}_many`]: other, [`${key}_other`]: other }) as Counted<Key>;
