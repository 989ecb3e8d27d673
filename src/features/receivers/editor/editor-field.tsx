import type { ComponentProps, ReactNode } from 'react';
import { useController, useFormContext, type FieldPathByValue } from 'react-hook-form';

import { FormField } from '@/components/form-field';

import type { ReceiverFormValues } from './receiver-form';

export type TextFieldName = FieldPathByValue<ReceiverFormValues, string>;

interface EditorFieldProps extends Omit<ComponentProps<typeof FormField>, 'onBlur'> {
  name: TextFieldName;
  /** The field that the return key focuses; without one it closes the keyboard. */
  nextField?: TextFieldName;
  /** Runs before the field is validated. */
  onBlur?(): void;
}

export function EditorField({
  name,
  nextField,
  onBlur,
  ...fieldProps
}: EditorFieldProps): ReactNode {
  const { setFocus } = useFormContext<ReceiverFormValues>();
  const {
    field: { ref, value, onChange, onBlur: markAsTouched },
    fieldState: { error },
  } = useController<ReceiverFormValues, TextFieldName>({ name });

  return (
    <FormField
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={() => {
        onBlur?.();
        markAsTouched();
      }}
      returnKeyType={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextField && setFocus(nextField)}
    />
  );
}
