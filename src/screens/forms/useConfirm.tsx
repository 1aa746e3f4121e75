import { useState } from 'react';
import { ConfirmDialog, type Question } from '../../components/ui';

/** Gives a way to ask a question, and the dialog to render for it. */
export function useConfirm() {
  const [question, ask] = useState<Question | null>(null);
  const dialog = question && <ConfirmDialog {...question} onClose={() => ask(null)} />;
  return [ask, dialog] as const;
}
