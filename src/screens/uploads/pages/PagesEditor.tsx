import { MAX_PAGE_COUNT } from '@bluewren/contract/documentPages';
import { sumPageCounts } from '@bluewren/contract/documents';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SourceChooser } from '../../../components/capture/SourceChooser';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/fields/FieldError';
import { FieldAnchor } from '../../../components/form/FieldAnchor';
import { Notice } from '../../../components/Notice';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Pill } from '../../../components/Pill';
import { useAccount } from '../../../hooks/useAccount';
import { useDevice } from '../../../hooks/useServices';
import { formatFileSize } from '../../../i18n/formatFileSize';
import type { CapturedDocument } from '../../../services/capture/captureDocuments';
import type { DraftFields } from '../../../services/uploads/drafts';
import {
  saveLocalDocument,
  sumSizeBytes,
  type LocalDocument,
} from '../../../services/uploads/localDocuments';
import { formatPageRange } from './pageLabels';
import { PageRow } from './PageRow';

interface PagesEditorProps {
  title: string;
  /** Shown until the first page is added. */
  hint: string;
}

/** Adds, shows, reorders and removes the `documents` of the enclosing `FormProvider`. */
export function PagesEditor({ title, hint }: PagesEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const account = useAccount();
  const { control, getValues } = useFormContext<DraftFields>();
  const { field, fieldState } = useController({ control, name: 'documents' });
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  const documents = field.value;
  const pageCount = sumPageCounts(documents);

  async function addDocument(capturedDocument: CapturedDocument): Promise<void> {
    // One selection adds several photos, so the rendered `documents` may be out of date.
    const precedingPageCount = sumPageCounts(getValues('documents'));
    const document = await saveLocalDocument(device, account, capturedDocument, precedingPageCount);
    field.onChange([...getValues('documents'), document]);
    AccessibilityInfo.announceForAccessibility(
      t('pages.added', { pageCount: precedingPageCount + document.pageCount }),
    );
  }

  function moveDocument(document: LocalDocument, targetIndex: number): void {
    const reorderedDocuments = documents.filter((other) => other !== document);
    reorderedDocuments.splice(targetIndex, 0, document);
    field.onChange(reorderedDocuments);
    AccessibilityInfo.announceForAccessibility(
      t('pages.moved', { label: formatPageRange(t, reorderedDocuments, targetIndex) }),
    );
  }

  function removeDocument(): void {
    field.onChange(documents.filter((_document, index) => index !== removalIndex));
    setRemovalIndex(null);
  }

  const limit = MAX_PAGE_COUNT;
  const usage = <Pill tone="neutral" label={t('pages.usage', { pageCount, limit })} />;
  return (
    <FieldAnchor ref={field.ref}>
      <Card title={title} accessory={usage}>
        <AppText variant="label" color="mutedText">
          {pageCount === 0
            ? hint
            : t('pages.checkHint', { size: formatFileSize(t, sumSizeBytes(documents)) })}
        </AppText>
        {documents.map((document, index) => (
          <PageRow
            key={document.path}
            document={document}
            label={formatPageRange(t, documents, index)}
            isFirst={index === 0}
            isLast={index === documents.length - 1}
            onView={() =>
              navigation.navigate('FileViewer', { title, files: documents, initialIndex: index })
            }
            onMove={(offset) => moveDocument(document, index + offset)}
            onRemove={() => setRemovalIndex(index)}
          />
        ))}
        <SourceChooser photoLimit={limit - pageCount} onCapture={addDocument} />
        {pageCount === limit && <Notice message={t('pages.full', { limit })} />}
        {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      </Card>
      {removalIndex !== null && (
        <ConfirmDialog
          tone="danger"
          title={t('pages.removeTitle', { label: formatPageRange(t, documents, removalIndex) })}
          confirmLabel={t('pages.removeConfirm')}
          onConfirm={removeDocument}
          onCancel={() => setRemovalIndex(null)}
        />
      )}
    </FieldAnchor>
  );
}
