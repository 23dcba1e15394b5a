export const CHANGE_TYPES = ['relationship', 'childLeftCare', 'study', 'work', 'other'] as const;

export type ChangeType = (typeof CHANGE_TYPES)[number];

const YES_OR_NO = ['yes', 'no'] as const;

/** The options of each multiple-choice question. */
export const choiceOptions = {
  relationshipChange: ['partnered', 'separated', 'partnerDied'],
  sharesHome: YES_OR_NO,
  childrenLiveWith: ['me', 'formerPartner', 'sharedCare'],
  isSafeToContact: YES_OR_NO,
  newCarer: ['otherParent', 'relative', 'stateCare', 'independent'],
  isTemporary: YES_OR_NO,
  studyChange: ['startedStudy', 'changedLoad', 'stoppedStudy'],
  studyLoad: ['fullTime', 'partTime'],
  worker: ['me', 'partner'],
  workChange: ['startedWork', 'changedHours', 'stoppedWork'],
} as const;

export type ChoiceQuestionId = keyof typeof choiceOptions;
export type ChoiceOption = (typeof choiceOptions)[ChoiceQuestionId][number];

type QuestionInput =
  | { kind: 'choice'; id: ChoiceQuestionId }
  | { kind: 'name'; id: 'partnerName' | 'childName' | 'studentName' | 'institution' | 'employer' }
  | { kind: 'paragraph'; id: 'description' | 'notes' }
  | { kind: 'pastDate' | 'pastOrFutureDate'; id: 'changeDate' }
  | { kind: 'quantity'; id: 'nightsPerFortnight' | 'weeklyHours'; maximum: number }
  | { kind: 'amount'; id: 'fortnightlyPayCents' };

export type Question = QuestionInput & {
  isOptional?: boolean;
  /** Asks the question only when an earlier question has one of `options` as its answer. */
  condition?: { id: ChoiceQuestionId; options: ChoiceOption[] };
};

export type QuestionId = Question['id'];

export type ChangeAnswers = Partial<Record<QuestionId, string | number>>;

const isSeparated: Question['condition'] = { id: 'relationshipChange', options: ['separated'] };
const isStudying: Question['condition'] = {
  id: 'studyChange',
  options: ['startedStudy', 'changedLoad'],
};
const isWorking: Question['condition'] = {
  id: 'workChange',
  options: ['startedWork', 'changedHours'],
};
const notesQuestion: Question = { kind: 'paragraph', id: 'notes', isOptional: true };

export const questionsByChangeType: Record<ChangeType, Question[]> = {
  relationship: [
    { kind: 'choice', id: 'relationshipChange' },
    { kind: 'pastDate', id: 'changeDate' },
    { kind: 'name', id: 'partnerName' },
    { kind: 'choice', id: 'sharesHome', condition: isSeparated },
    { kind: 'choice', id: 'childrenLiveWith', condition: isSeparated },
    { kind: 'choice', id: 'isSafeToContact', condition: isSeparated },
    notesQuestion,
  ],
  childLeftCare: [
    { kind: 'name', id: 'childName' },
    { kind: 'pastDate', id: 'changeDate' },
    { kind: 'choice', id: 'newCarer' },
    { kind: 'quantity', id: 'nightsPerFortnight', maximum: 14 },
    { kind: 'choice', id: 'isTemporary' },
    notesQuestion,
  ],
  study: [
    { kind: 'name', id: 'studentName' },
    { kind: 'choice', id: 'studyChange' },
    { kind: 'choice', id: 'studyLoad', condition: isStudying },
    { kind: 'name', id: 'institution' },
    { kind: 'pastOrFutureDate', id: 'changeDate' },
    notesQuestion,
  ],
  work: [
    { kind: 'choice', id: 'worker' },
    { kind: 'choice', id: 'workChange' },
    { kind: 'name', id: 'employer' },
    { kind: 'pastOrFutureDate', id: 'changeDate' },
    { kind: 'quantity', id: 'weeklyHours', maximum: 168, condition: isWorking },
    { kind: 'amount', id: 'fortnightlyPayCents', condition: isWorking },
    notesQuestion,
  ],
  other: [
    { kind: 'paragraph', id: 'description' },
    { kind: 'pastOrFutureDate', id: 'changeDate' },
  ],
};

/** The questions of `type` that apply, given the `answers` so far. */
export function listActiveQuestions(type: ChangeType, answers: ChangeAnswers): Question[] {
  return questionsByChangeType[type].filter(
    ({ condition }) =>
      !condition || condition.options.some((option) => option === answers[condition.id]),
  );
}
