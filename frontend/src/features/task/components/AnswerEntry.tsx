import { MAX_ANSWER_LENGTH, type StudentTask } from '@dry-run/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { HIDDEN } from '../../../../constants/layout';
import { Column, FieldError, FooterHint } from '../../../components/ui';
import { getOptionLetter } from '../optionLetters';
import { AnswerField } from './AnswerField';
import { AnswerKeypad } from './AnswerKeypad';

/** Names the selection and the option count, because the options can be scrolled out of view. */
function describeSelection(options: readonly string[], given: string): string {
  const optionIndex = options.indexOf(given);
  return optionIndex === -1
    ? `Pick one of ${options.length} options under the code`
    : `You picked ${getOptionLetter(optionIndex)}, out of ${options.length} options`;
}

interface AnswerEntryProps {
  /** Null between tasks, which closes the field and the system keyboard. */
  task: StudentTask | null;
  value: string;
  onChange: (value: string) => void;
  /** Called by the system keyboard's return key. */
  onSubmit: () => void;
}

/** The answer's part of the footer. It keeps the keypad mounted from one task to the next. */
export function AnswerEntry({ task, value, onChange, onSubmit }: AnswerEntryProps): ReactElement {
  const [systemKeyboardTaskId, setSystemKeyboardTaskId] = useState<string | null>(null);
  const isTyped = task !== null && task.options === undefined;
  const isKeypadShown = isTyped && task.id !== systemKeyboardTaskId;
  const appendCharacter = useLatestCallback((character: string) =>
    onChange((value + character).slice(0, MAX_ANSWER_LENGTH))
  );
  const deleteCharacter = useLatestCallback(() =>
    onChange(Array.from(value).slice(0, -1).join(''))
  );
  return (
    <Column gap="sm">
      {task?.options && <FooterHint>{describeSelection(task.options, value)}</FooterHint>}
      {isTyped && (
        <AnswerField
          key={task.id}
          value={value}
          isKeypadShown={isKeypadShown}
          onChange={onChange}
          onSubmit={onSubmit}
          onToggleKeypad={() => setSystemKeyboardTaskId(isKeypadShown ? task.id : null)}
        />
      )}
      {value.length >= MAX_ANSWER_LENGTH && (
        <FieldError message={`An answer can have up to ${MAX_ANSWER_LENGTH} characters`} />
      )}
      <View style={!isKeypadShown && HIDDEN}>
        <AnswerKeypad onCharacter={appendCharacter} onBackspace={deleteCharacter} />
      </View>
    </Column>
  );
}
