export function drawInteger(limit: number): number {
  return Math.floor(Math.random() * limit);
}

export function generateId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => drawInteger(16).toString(16));
}

/** Returns an unsigned 32-bit hash. It is not cryptographic: Hermes has no such hash built in. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}
