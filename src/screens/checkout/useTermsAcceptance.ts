import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** The state of the contract box. The legal texts describe one order, so a change to `orderTerms` clears the tick. */
export function useTermsAcceptance(orderTerms: unknown) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [acceptedJson, setAcceptedJson] = useState<string | null>(null);
  const [reminderCount, setReminderCount] = useState(0);
  const termsJson = JSON.stringify(orderTerms);
  const isAccepted = acceptedJson === termsJson;

  // Scrolls after the render, because the error text makes the content taller.
  useEffect(() => {
    if (reminderCount > 0) scrollRef.current?.scrollToEnd();
  }, [reminderCount]);

  return {
    /** For the scroll view that ends with the box. */
    scrollRef,
    isAccepted,
    hasError: reminderCount > 0 && !isAccepted,
    setAccepted: (isChecked: boolean) => setAcceptedJson(isChecked ? termsJson : null),
    showReminder: () => {
      Keyboard.dismiss();
      setReminderCount((count) => count + 1);
    },
  };
}
