export type SubmissionsTables = object;
