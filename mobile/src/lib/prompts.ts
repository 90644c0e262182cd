import { createStore } from './store';

export interface Toast {
  message: string;
  tone: 'info' | 'error';
}

export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export const shownToast = createStore<Toast | null>(null);
export const openQuestion = createStore<
  (Question & { answer(yes: boolean): void }) | null
>(null);

export const toast = (message: string, tone: Toast['tone'] = 'info') =>
  shownToast.set({ message, tone });

/** Not for use from inside a `Sheet`: iOS presents one modal at a time. */
export const askFirst = (question: Question) =>
  new Promise<boolean>(resolve => {
    openQuestion.get()?.answer(false);
    openQuestion.set({
      ...question,
      answer(yes) {
        openQuestion.set(null);
        resolve(yes);
      },
    });
  });
