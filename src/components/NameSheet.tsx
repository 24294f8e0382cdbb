import { useImperativeHandle, useRef, type PropsWithChildren, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useSingleFieldForm } from '../hooks/useSingleFieldForm';
import { parseName } from '../rules/name.rule';
import { Button } from './Button';
import { FormField } from './FormField';
import type { OverlayControls } from './Overlay';
import { Sheet, SheetBody } from './Sheet';

interface NameFormProps extends PropsWithChildren {
  initialName: string;
  /** If the returned promise rejects, the sheet stays open with the reason beside the field. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
}

interface FocusHandle {
  focus: () => void;
}

type NameSheetProps = NameFormProps & OverlayControls & { title: string };

/** Asks for a name of 1 to 60 characters. Its children show under the field. */
export function NameSheet({ title, isVisible, onHidden, ...formProps }: NameSheetProps) {
  const fieldRef = useRef<FocusHandle>(null);
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={formProps.onClose}
      onHidden={onHidden}
      // Android does not raise the keyboard for `autoFocus` in a modal that is still opening.
      onShown={() => fieldRef.current?.focus()}
    >
      <NameForm ref={fieldRef} {...formProps} />
    </Sheet>
  );
}

function NameForm(props: NameFormProps & { ref: Ref<FocusHandle> }) {
  const { ref, initialName, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const { control, isBusy, focusField, submitForm } = useSingleFieldForm({
    initialText: initialName,
    parseText: parseName,
    onSubmit,
    onSuccess: onClose,
  });
  useImperativeHandle(ref, () => ({ focus: focusField }));
  return (
    <SheetBody footer={<Button isBusy={isBusy} label={t('common.save')} onPress={submitForm} />}>
      <FormField
        selectTextOnFocus
        control={control}
        enterKeyHint="done"
        label={t('common.name')}
        name="text"
        onSubmitEditing={submitForm}
      />
      {children}
    </SheetBody>
  );
}
