// Measures names the way people count them.

/** Counts an emoji or a rare Chinese character once, where `length` says 2. */
export function countCharacters(text: string): number {
  return [...text].length;
}
