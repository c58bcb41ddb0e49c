import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';

import { usePasteBox } from '../../hooks/use-paste-box';
import { PassageForm } from './passage-form';

export function PasteBoxForm({ initialText }: { initialText: string }): ReactElement {
  const { input, submission, openAsDraft } = usePasteBox(initialText);
  return (
    <PassageForm label="Passage" input={input} submission={submission}>
      {input.length.status === 'too_long' && (
        <Notice
          icon="scroll-text"
          title="Too long for one reading"
          message="Cut it here, or analyse it in parts as a draft."
          action={{ label: 'Open as a draft', onPress: openAsDraft }}
        />
      )}
    </PassageForm>
  );
}
