import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { navigateBack } from '@/components/navigate-back';

import type { Receiver } from '../receiver';
import { DiscardGuard } from './discard-guard';
import { EditorFields } from './editor-fields';
import { EditorFooter } from './editor-footer';
import { EditorScrollView } from './editor-scroll-view';
import { receiverFormSchema, type ReceiverFormValues } from './receiver-form';
import { useEditorActions } from './use-editor-actions';

interface EditorFormProps {
  /** Null when adding. */
  receiver: Receiver | null;
  initialValues: ReceiverFormValues;
}

export function EditorForm({ receiver, initialValues }: EditorFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(receiverFormSchema),
    defaultValues: initialValues,
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control: form.control });
  const actions = useEditorActions(form, receiver?.id ?? null);
  // As of opening: the password field takes the focus once.
  const [hasAuthError] = useState(receiver?.lastStatus === 'authError');
  const isSaved = actions.saveStatus === 'success';

  // An effect, because the guard must have been lifted before the screen closes.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return (
    <FormProvider {...form}>
      {/* Android draws edge to edge, so the keyboard does not resize its window either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <EditorScrollView isLocked={actions.saveStatus === 'pending'}>
          <EditorFields hasAuthError={hasAuthError} />
        </EditorScrollView>
        <EditorFooter actions={actions} />
      </KeyboardAvoidingView>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
