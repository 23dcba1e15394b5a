const MAX_PREVIEW_LENGTH = 180;

/** The start of `body` as one paragraph, cut between words where the text has any. */
export function createPreview(body: string): { text: string; isTruncated: boolean } {
  const characters = [...body.replace(/\s+/g, ' ')];
  const text = characters.slice(0, MAX_PREVIEW_LENGTH).join('');
  return characters.length > MAX_PREVIEW_LENGTH
    ? { text: `${text.replace(/[,.]? \S{0,20}$/, '')}…`, isTruncated: true }
    : { text, isTruncated: false };
}
