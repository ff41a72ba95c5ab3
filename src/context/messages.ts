import { createContext, useContext } from 'react';

export type Toast = {
  text: string;
  action?: { label: string; onPress: () => void };
};

export type Messages = {
  /** Shows a short message at the foot of the screen, and reads it out. The result takes it away early. */
  toast: (toast: Toast) => () => void;
  /** Tells a screen reader what others can see has changed. */
  announce: (text: string) => void;
  /** Keeps toasts off this much of the screen's foot, until the result is called. */
  keepClear: (height: number) => () => void;
};

export const MessagesContext = createContext<Messages | null>(null);

export function useMessages(): Messages {
  const messages = useContext(MessagesContext);
  if (!messages)
    throw new Error('No MessageHost is mounted above this component');
  return messages;
}
