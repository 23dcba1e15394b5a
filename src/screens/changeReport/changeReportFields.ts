import {
  questionsByChangeType,
  type ChangeType,
  type QuestionId,
} from '@bluewren/contract/changeQuestions';
import type { DraftFields } from '../../services/uploads/drafts';

export interface ChangeReportFields extends DraftFields {
  type: ChangeType | '';
  /** The typed answers of every type, so that switching type loses none. */
  answers: Partial<Record<QuestionId, string>>;
}

const allQuestions = Object.values(questionsByChangeType).flat();

export const EMPTY_CHANGE_REPORT_FIELDS: ChangeReportFields = {
  type: '',
  answers: Object.fromEntries(allQuestions.map(({ id }) => [id, ''])),
  documents: [],
};
