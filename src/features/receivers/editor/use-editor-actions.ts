import { replaceEqualDeep, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { playImpactHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast';
import { translate } from '@/locales/translate';

import type { ReceiverLocation } from '../receiver';
import { getStatusAfter } from '../receiver-status';
import { useReceiverManager } from '../use-receivers';
import { selectDecisiveResult, testAddresses, type AddressTestResult } from './address-test';
import { describeTestProblem } from './describe-test-result';
import {
  setStreamUsesHttps,
  splitHostFields,
  suggestName,
  type ReceiverForm,
} from './form-actions';
import { buildDraft, type ReceiverFormValues } from './receiver-form';

const TESTED_FIELDS = [
  'home.host',
  'home.webPort',
  'home.streamPort',
  'username',
  'away.host',
  'away.webPort',
  'away.streamPort',
] as const;

/** A mutation's variables hold the password. */
const FORGET_ON_UNMOUNT = { gcTime: 0 };

export interface EditorActions {
  runTest(): Promise<void>;
  disableStreamEncryption(location: ReceiverLocation): void;
  saveReceiver(): Promise<void>;
  /** Empty before a test, and once a tested value has changed. */
  testResults: AddressTestResult[];
  isTesting: boolean;
  saveStatus: 'idle' | 'pending' | 'error' | 'success';
}

function isSameConnection(first: ReceiverFormValues, second: object): boolean {
  const firstWithoutName = { ...first, name: '' };
  return replaceEqualDeep(firstWithoutName, { ...second, name: '' }) === firstWithoutName;
}

/** Each call of the returned function aborts the previous signal; unmounting aborts the last. */
function useSignalFactory(): () => AbortSignal {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return () => {
    controller.current?.abort();
    controller.current = new AbortController();
    return controller.current.signal;
  };
}

export function useEditorActions(form: ReceiverForm, storedId: string | null): EditorActions {
  const manager = useReceiverManager();
  const showToast = useToast();
  const createSignal = useSignalFactory();
  const currentValues = useWatch({ control: form.control });
  // Fixed for the editor's lifetime, so that a repeated save cannot add a second receiver.
  const [receiverId] = useState(() => storedId ?? randomUUID());

  const test = useMutation({
    ...FORGET_ON_UNMOUNT,
    mutationFn: (values: ReceiverFormValues) =>
      Promise.all(testAddresses(buildDraft(values), createSignal())),
    onSuccess(results) {
      const model = results.find(({ info }) => info)?.info?.model;
      if (model) suggestName(form, model);
    },
  });
  const isTestCurrent =
    test.variables !== undefined && isSameConnection(test.variables, currentValues);
  const testResults = (isTestCurrent && test.data) || [];

  const save = useMutation({
    ...FORGET_ON_UNMOUNT,
    async mutationFn(values: ReceiverFormValues) {
      const draft = buildDraft(values);
      const result = await selectDecisiveResult(
        testResults.length > 0 ? testResults : testAddresses(draft, createSignal()),
      );
      const observations = {
        lastStatus: getStatusAfter(result.error),
        lastCheckedAt: Date.now(),
        family: result.info?.family,
      };
      await manager.saveReceiver({ ...draft, receiverId, observations });
      return result;
    },
    onSuccess(result) {
      playImpactHaptic();
      const problem = describeTestProblem(result);
      if (!problem) return;
      showToast(
        translate('receiverEditor.savedWithProblem', { problem: problem.title }),
        'alert-circle',
      );
    },
    onError: (error) => manager.log.write('receiver', 'Saving the receiver failed', error),
  });

  async function runTest(): Promise<void> {
    splitHostFields(form);
    if (!(await form.trigger(TESTED_FIELDS, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    // react-hook-form changes its nested values in place.
    test.mutate(structuredClone(form.getValues()));
  }

  return {
    runTest,
    disableStreamEncryption(location) {
      setStreamUsesHttps(form, location, false);
      runTest();
    },
    saveReceiver() {
      splitHostFields(form);
      return form.handleSubmit((values) => {
        Keyboard.dismiss();
        save.mutate(values);
      })();
    },
    testResults,
    isTesting: test.isPending && isTestCurrent,
    saveStatus: save.status,
  };
}
