export interface ChoiceOption {
  value: string;
  label: string;
  /** Shown by radio and checkbox groups only. */
  description?: string;
}
