interface NamedClient {
  fullName: string;
  preferredName: string | null;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** Gives "Maggie" for Margaret Chen, who prefers Maggie. */
export function getClientFirstName(client: NamedClient): string {
  return client.preferredName ?? getFirstName(client.fullName);
}

/** Gives "Maggie Chen" for Margaret Chen, who prefers Maggie. */
export function getClientName({ fullName, preferredName }: NamedClient): string {
  if (!preferredName) return fullName;
  const familyNames = fullName.trim().split(/\s+/).slice(1);
  const hasFamilyName = preferredName.split(/\s+/).some((word) => familyNames.includes(word));
  return hasFamilyName ? preferredName : [preferredName, ...familyNames].join(' ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase() ?? '').join('');
}
