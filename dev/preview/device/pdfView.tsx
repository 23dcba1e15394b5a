import { useEffect, useEffectEvent, useRef, type ReactElement, type UIEvent } from 'react';
import type { PdfViewProps } from '../../../src/device/file';

export function BrowserPdfView(props: PdfViewProps): ReactElement {
  const { uri, label, scale, backgroundColor } = props;
  const pageListRef = useRef<HTMLDivElement>(null);
  const reportPage = useEffectEvent(props.onPageChange);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    const pageList = pageListRef.current as HTMLDivElement;
    let isCancelled = false;
    async function appendPages(): Promise<void> {
      const { renderPages } = await import('./pdfRenderer');
      for await (const { canvas, pageCount } of renderPages(uri)) {
        if (isCancelled) {
          return;
        }
        pageList.append(canvas);
        if (pageList.childElementCount === 1) {
          reportPage(1, pageCount);
        }
      }
    }
    appendPages().catch((error: Error) => {
      reportError(error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable');
    });
    return () => {
      isCancelled = true;
      pageList.replaceChildren();
    };
  }, [uri]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    const pageCount = pageListRef.current?.childElementCount ?? 1;
    const scrollFraction = scrollTop / Math.max(scrollHeight - clientHeight, 1);
    props.onPageChange(1 + Math.round(scrollFraction * (pageCount - 1)), pageCount);
  }

  return (
    <div
      role="document"
      aria-label={label}
      tabIndex={0}
      dir="ltr"
      onScroll={handleScroll}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', backgroundColor }}
    >
      <div ref={pageListRef} style={{ width: `${scale * 100}%` }} />
    </div>
  );
}
