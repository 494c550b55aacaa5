// The system's question box.

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive: boolean;
}

export interface Dialogs {
  confirm: (question: Question) => Promise<boolean>;
}
