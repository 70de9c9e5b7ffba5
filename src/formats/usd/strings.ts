const NAMED_ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t' };
// A whole surrogate pair is matched first, so that only a lone half is left to escape.
const NEEDS_CARE = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff"\\]|[^ -\uffff]/g;
const ESCAPE = /\\xed\\x([ab][0-9a-f])\\x([89ab][0-9a-f])|\\x([0-9a-fA-F]{2})|\\([^])/g;

const escapeByte = (byte: number): string => `\\x${byte.toString(16).padStart(2, '0')}`;

function escapeCharacter(character: string): string {
  if (character.length === 2) return character;
  if (character === '"' || character === '\\') return `\\${character}`;
  const code = character.charCodeAt(0);
  if (code < 0x20) return escapeByte(code);
  // UTF-8 has no lone surrogate, so it is spelt as the three bytes that it would take.
  return [0xed, 0x80 | ((code >> 6) & 0x3f), 0x80 | (code & 0x3f)].map(escapeByte).join('');
}

export function quote(text: string): string {
  return `"${text.replace(NEEDS_CARE, escapeCharacter)}"`;
}

/** Takes the text between a string's quotes. */
export function unescapeString(text: string): string {
  if (!text.includes('\\')) return text;
  return text.replace(ESCAPE, (_, high: string, low: string, byte: string, letter: string) => {
    if (letter) return NAMED_ESCAPES[letter] ?? letter;
    if (byte) return String.fromCharCode(parseInt(byte, 16));
    return String.fromCharCode(
      0xd000 | ((parseInt(high, 16) & 0x3f) << 6) | (parseInt(low, 16) & 0x3f),
    );
  });
}

/** Gives siblings distinct, legal prim names. The real name is kept in an attribute. */
export function createPrimNamer(reserved: readonly string[] = []): (name: string) => string {
  const taken = new Set(reserved);
  const lastCopy = new Map<string, number>();
  return name => {
    const stem = name
      .slice(0, 40)
      .replace(/\W+/g, '_')
      .replace(/^(?![A-Za-z_])/, '_');
    let copy = lastCopy.get(stem) ?? 1;
    let candidate = stem;
    while (taken.has(candidate)) candidate = `${stem}_${++copy}`;
    lastCopy.set(stem, copy);
    taken.add(candidate);
    return candidate;
  };
}
