/** ROT13, sparing `[bracketed]` text, which geocachers leave readable by custom. */
export function rot13(hint: string): string {
  return hint.replace(/\[[^[\]]*\]|[a-z]/gi, (match) => {
    if (match.length > 1) return match;
    return String.fromCharCode(match.charCodeAt(0) + (match.toLowerCase() < 'n' ? 13 : -13));
  });
}
