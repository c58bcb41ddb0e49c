import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '@/components/notice';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SCROLL_EDGE_HEIGHT } from '@/components/screen/scroll-edge-gradient';
import { useBottomInset } from '@/components/screen/use-bottom-inset';
import { Icon } from '@/components/ui/icon';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN_STYLE } from '@/constants/layout';

import type { PassageInput } from '../../hooks/use-passage-input';
import type { Submission } from '../../hooks/use-submission';
import { AnalysisProgress } from '../analysis-progress';
import { RemainingCount } from '../remaining-count';
import { PassageField } from './passage-field';

const KEYBOARD_MARGIN = 16;
const CONTENT_STYLE = {
  ...CONTENT_COLUMN_STYLE,
  flexGrow: 1,
  gap: 12,
  paddingVertical: SCROLL_EDGE_HEIGHT,
};

interface PassageFormProps {
  label: string;
  input: PassageInput;
  submission: Submission;
  /** Notices drawn above the field. */
  children?: ReactNode;
}

/** While the keyboard is open, only the field and Submit are drawn, so that both fit above it. */
export function PassageForm({
  label,
  input,
  submission,
  children,
}: PassageFormProps): ReactElement {
  const isKeyboardHidden = useKeyboardState((keyboard) => !keyboard.isVisible);
  // The keyboard covers the safe area, so the footer needs only a margin above it.
  const keyboardOffset = Math.min(0, KEYBOARD_MARGIN - useBottomInset());
  const { kind, failure } = submission.state;
  if (kind === 'pending') return <AnalysisProgress passage={input.text} />;

  const canSubmit = input.length.status === 'valid' && kind !== 'offline';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={{ flex: 1 }}
    >
      <ScreenScrollView contentContainerStyle={CONTENT_STYLE}>
        {isKeyboardHidden && children}
        {isKeyboardHidden && failure && <Notice {...failure} />}
        <PassageField label={label} input={input} isKeyboardVisible={!isKeyboardHidden} />
        {isKeyboardHidden && (
          <View className="flex-row items-center gap-3">
            <Icon name="shield" color="muted-foreground" size={16} />
            <Text variant="footnote" tone="muted" className="flex-1">
              The passage is sent to Irongall to be analysed. No copy is kept once it is answered.
            </Text>
          </View>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <PrimaryButton
          label={kind === 'failed' ? 'Retry' : 'Submit'}
          size={isKeyboardHidden ? 'regular' : 'compact'}
          disabled={!canSubmit}
          onPress={submission.submitPassage}
        />
        {isKeyboardHidden && <RemainingCount />}
      </ScreenFooter>
    </KeyboardAvoidingView>
  );
}
