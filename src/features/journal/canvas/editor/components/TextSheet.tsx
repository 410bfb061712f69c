import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../../../components/modals/Sheet';
import { Button } from '../../../../../components/ui/Button';
import { FormTextField } from '../../../../../components/ui/FormTextField';
import { useServices } from '../../../../../services/ServicesContext';
import { fonts, MAX_FONT_SIZE } from '../../../../../theme/tokens';
import { createTextFormSchema, getElementText, type TextualElement } from '../../model/elementText';
import { useEditor } from '../state/editor';
import { editText, saveText } from '../state/textCommands';

const FONT_SIZE = 24;
const TEXTS: Record<TextualElement['kind'], { title: string; label: string; placeholder: string }> =
  {
    text: { title: 'Write on the page', label: 'Text', placeholder: 'A title, a date, a thought' },
    callout: {
      title: 'Write in the callout',
      label: 'Text',
      placeholder: 'What should we look at?',
    },
    linedPanel: { title: 'Write on the lines', label: 'Story', placeholder: 'How did the day go?' },
    image: { title: 'Write under the picture', label: 'Caption', placeholder: 'Where was this?' },
  };

/** Edits the text of `target` above the keyboard. */
export function TextSheet({ target }: { target: TextualElement }): ReactNode {
  const editor = useEditor();
  const { lifecycle } = useServices();
  const { title, label, placeholder } = TEXTS[target.kind];
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(createTextFormSchema(target, editor.lineSpacing)),
    defaultValues: { text: getElementText(target) },
  });
  const closeSheet = (): void => editText(editor, null);

  // The system may end an app that is in the background, with a story half typed.
  const saveDraft = useEffectEvent(() =>
    handleSubmit(({ text }) => {
      saveText(editor, target, text);
      reset({ text }, { keepValues: true });
    })(),
  );
  useEffect(() => lifecycle.addBackgroundListener(() => saveDraft()), [lifecycle]);

  return (
    <Sheet title={title} hasUnsavedChanges={formState.isDirty} onClose={closeSheet}>
      <FormTextField
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        multiline
        autoFocus
        maxFontSizeMultiplier={MAX_FONT_SIZE / FONT_SIZE}
        inputStyle={styles.input}
      />
      <Button
        label="Done"
        onPress={handleSubmit(({ text }) => {
          saveText(editor, target, text);
          closeSheet();
        })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 116, fontFamily: fonts.handwriting, fontSize: FONT_SIZE },
});
