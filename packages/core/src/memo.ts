/** Keeps each result by its argument. For arguments from a fixed set; it starts over at `most`. */
export function memo<K, V>(compute: (key: K) => V, most = Infinity): (key: K) => V {
  const results = new Map<K, V>();
  return (key) => {
    const known = results.get(key);
    if (known !== undefined) return known;
    const result = compute(key);
    if (results.size >= most) results.clear();
    results.set(key, result);
    return result;
  };
}
