import { createRequire } from 'node:module';

type FontWeight = 'regular' | 'semibold';

export interface TextStyle extends PDFKit.Mixins.TextOptions {
  weight?: FontWeight;
  size?: number;
  color?: string;
  x?: number;
  y?: number;
}

const { resolve } = createRequire(import.meta.url);

const HAN_FONT_PREFIX = '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified';
const HAN_RUN = /(\p{Script=Han}+)/u;

const fontPaths: Record<FontWeight, { latin: string; han: string }> = {
  regular: {
    latin: resolve('../../../src/assets/fonts/inter_regular.ttf'),
    han: resolve(`${HAN_FONT_PREFIX}-400-normal.woff`),
  },
  semibold: {
    latin: resolve('../../../src/assets/fonts/inter_semibold.ttf'),
    han: resolve(`${HAN_FONT_PREFIX}-600-normal.woff`),
  },
};

/** Writes `text` in Inter, and its Chinese characters, which Inter lacks, in Noto Sans SC. */
export function writeText(pdf: PDFKit.PDFDocument, text: string, style: TextStyle = {}): void {
  const { weight = 'regular', size = 12, color = '#1f2733', x, y, ...options } = style;
  pdf.x = x ?? pdf.page.margins.left;
  pdf.y = y ?? pdf.y;
  pdf.fontSize(size).fillColor(color);
  const runs = text.split(HAN_RUN).filter(Boolean);
  runs.forEach((run, index) => {
    pdf.font(fontPaths[weight][HAN_RUN.test(run) ? 'han' : 'latin']);
    // The fonts have different ascents, so runs line up only on a common baseline.
    pdf.text(run, {
      lineGap: 3,
      ...options,
      baseline: 'alphabetic',
      continued: index < runs.length - 1,
    });
  });
}
