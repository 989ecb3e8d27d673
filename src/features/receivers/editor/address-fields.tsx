import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { translate } from '@/locales/translate';

import type { ReceiverLocation } from '../receiver';
import { EditorField, type TextFieldName } from './editor-field';
import { FieldPair } from './field-pair';
import { splitHostFields } from './form-actions';
import type { ReceiverFormValues } from './receiver-form';

interface AddressFieldsProps {
  location: ReceiverLocation;
  nextField?: TextFieldName;
  autoFocus?: boolean;
}

export function AddressFields({ location, nextField, autoFocus }: AddressFieldsProps): ReactNode {
  const form = useFormContext<ReceiverFormValues>();

  return (
    <>
      <EditorField
        name={`${location}.host`}
        nextField={`${location}.webPort`}
        label={translate(`receiverEditor.${location}.host`)}
        placeholder={translate(`receiverEditor.${location}.hostPlaceholder`)}
        keyboardType="url"
        autoFocus={autoFocus}
        onBlur={() => splitHostFields(form)}
      />
      <FieldPair>
        <EditorField
          name={`${location}.webPort`}
          nextField={`${location}.streamPort`}
          label={translate(`receiverEditor.${location}.webPort`)}
          keyboardType="number-pad"
        />
        <EditorField
          name={`${location}.streamPort`}
          nextField={nextField}
          label={translate(`receiverEditor.${location}.streamPort`)}
          keyboardType="number-pad"
        />
      </FieldPair>
    </>
  );
}
