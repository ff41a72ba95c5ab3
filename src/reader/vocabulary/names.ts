/** The vocabulary lists its names with commas between them. */
export function namesIn(list: string): string[] {
  return list.split(',').map(name => name.trim());
}
