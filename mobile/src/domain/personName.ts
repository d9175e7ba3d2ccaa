function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = splitWords(name).map((word) => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

/** Returns the first word of `name` that is not an initial: "K. S. Ravi Kumar" gives "Ravi". */
export function getShortName(name: string): string {
  return splitWords(name).find((word) => word.length > 1 && !word.endsWith('.')) ?? name;
}
