/** Spanish names its days and months in lower case, which a heading must not keep. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
