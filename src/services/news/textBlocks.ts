export interface TextBlock {
  kind: 'heading' | 'listItem' | 'paragraph';
  text: string;
}

const HEADING_MARKER = /^#{1,6}\s+/;
const LIST_ITEM_MARKER = /^[-*•]\s+/;

function parseLine(line: string): TextBlock {
  if (HEADING_MARKER.test(line)) {
    return { kind: 'heading', text: line.replace(HEADING_MARKER, '') };
  }
  if (LIST_ITEM_MARKER.test(line)) {
    return { kind: 'listItem', text: line.replace(LIST_ITEM_MARKER, '') };
  }
  return { kind: 'paragraph', text: line };
}

/** Splits an article's `body` into one block for each non-empty line. */
export function parseTextBlocks(body: string): TextBlock[] {
  return body
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(parseLine);
}

export function findFirstParagraph(body: string): string | undefined {
  return parseTextBlocks(body).find(({ kind }) => kind === 'paragraph')?.text;
}
