export interface Question<Answer extends string> {
  title: string;
  message: string;
  /** One or two: with the cancel button, Android's alert holds three. */
  choices: { answer: Answer; label: string; destructive?: boolean }[];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves with null when the user cancels. */
  ask: <Answer extends string>(question: Question<Answer>) => Promise<Answer | null>;
}
