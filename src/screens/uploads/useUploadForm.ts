import { documentUploadSchema } from '@bluewren/contract/documentUploads';
import type Joi from 'joi';
import type { UseFormReturn } from 'react-hook-form';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { UploadContent } from '../../services/uploads/queuedUpload';

export type UploadFields = Required<UploadContent>;

export type UploadForm = UseFormReturn<UploadFields, unknown, UploadContent>;

export const EMPTY_UPLOAD_FIELDS: UploadFields = { documents: [], description: '', linkedRef: '' };

export function useUploadForm(initialContent: UploadContent | undefined): UploadForm {
  return useValidatedForm<UploadFields, UploadContent>({
    schema: documentUploadSchema as Joi.Schema,
    defaultValues: { ...EMPTY_UPLOAD_FIELDS, ...initialContent },
  });
}
