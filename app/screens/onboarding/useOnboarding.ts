import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUpdateUserData } from '../../context/StoreContext';
import type { UserDataUpdate } from '../../store/appStore';
import { employmentDatesEditor } from '../settings/editors/employmentDatesEditor';
import { paydayEditor } from '../settings/editors/paydayEditor';
import { salaryEditor } from '../settings/editors/salaryEditor';
import { scheduleEditor } from '../settings/editors/scheduleEditor';
import { useEditorForm } from '../settings/editors/useEditorForm';

const WELCOME_INDEX = -1;
const EMPTY_UPDATE: UserDataUpdate = () => ({});

/**
 * Holds every step's form, so that input survives going back. The answers are saved in one write at
 * the end, together with `createdAt`, which switches the navigator to Home.
 */
export function useOnboarding() {
  const { clock } = useServices();
  const updateUserData = useUpdateUserData();
  const steps = [
    { name: 'schedule', form: useEditorForm(scheduleEditor) },
    { name: 'dates', form: useEditorForm(employmentDatesEditor) },
    { name: 'payday', form: useEditorForm(paydayEditor) },
    { name: 'salary', form: useEditorForm(salaryEditor) },
  ] as const;
  const [stepIndex, setStepIndex] = useState(WELCOME_INDEX);
  const [updates, setUpdates] = useState<UserDataUpdate[]>([]);
  const step = steps[stepIndex];

  function saveAnswers(allUpdates: UserDataUpdate[]) {
    return updateUserData((storedData) => ({
      ...allUpdates.reduce(
        (userData, update) => ({ ...userData, ...update(userData) }),
        storedData,
      ),
      createdAt: clock.getNow().toISOString(),
    }));
  }

  function completeStep(update: UserDataUpdate) {
    const nextUpdates = [...updates.slice(0, stepIndex), update, ...updates.slice(stepIndex + 1)];
    if (stepIndex === steps.length - 1) return saveAnswers(nextUpdates);
    setUpdates(nextUpdates);
    setStepIndex(stepIndex + 1);
  }

  return {
    /** `undefined` on the welcome screen. */
    step,
    stepIndex,
    stepCount: steps.length,
    start: () => setStepIndex(0),
    goBack: () => setStepIndex(stepIndex - 1),
    /** Keeps an answer that the user confirmed before going back. */
    skipStep: () => completeStep(updates[stepIndex] ?? EMPTY_UPDATE),
    submitStep: () => step?.form.submit(completeStep),
  };
}
