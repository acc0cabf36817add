import { useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { FormDraft } from '@/lib/forms/draft';
import { getInputName, type FormInputs } from '@/lib/forms/inputs';
import { evaluateInputs } from '@/lib/forms/inputSchema';
import type { FormSection } from '@/lib/forms/types';

export interface FormSteps {
  /** The open section with its visible fields; null on the review step. */
  section: FormSection | null;
  /** Counts from 1, and includes the review step. */
  stepNumber: number;
  stepCount: number;
  isReviewNext: boolean;
  /** Moves on, or shows the section's errors and returns the id of the first invalid field. */
  goForward(): Promise<string | null>;
  goBack(): void;
  /** Opens a section from the review step, to which `goForward` then returns. */
  editSection(sectionId: string): void;
}

export function useFormSteps(draft: FormDraft, form: UseFormReturn<FormInputs>): FormSteps {
  const definition = draft.templateVersion.schema;
  const [sectionId, setSectionId] = useState(draft.sectionId);
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  // The result is compared by value, so typing re-renders only when it shows or hides a field.
  const visibleFieldIds = useWatch({
    control: form.control,
    compute: (inputs: FormInputs) =>
      evaluateInputs(definition, inputs).visibleSections.flatMap(({ fields }) =>
        fields.map(({ id }) => id),
      ),
  });
  const sections = useMemo(() => {
    const ids = new Set(visibleFieldIds);
    return definition.sections
      .map((section) => ({ ...section, fields: section.fields.filter(({ id }) => ids.has(id)) }))
      .filter(({ fields }) => fields.length > 0);
  }, [definition, visibleFieldIds]);

  const openIndex = sections.findIndex(({ id }) => id === sectionId);
  const index = sectionId === null ? sections.length : Math.max(0, openIndex);
  const section = sections[index] ?? null;
  const isReviewNext = isEditingFromReview || index === sections.length - 1;

  async function goForward(): Promise<string | null> {
    const { errors } = evaluateInputs(definition, form.getValues());
    const fields = section?.fields ?? [];
    const invalidField = fields.find(({ id }) => errors.has(id));
    if (invalidField) {
      await form.trigger(fields.map(({ id }) => getInputName(id)));
      return invalidField.id;
    }
    form.clearErrors();
    // An edit can reveal required fields in any later section, and review needs them answered.
    const nextSection = isReviewNext
      ? sections.find((candidate) => candidate.fields.some(({ id }) => errors.has(id)))
      : sections[index + 1];
    setSectionId(nextSection?.id ?? null);
    return null;
  }

  return {
    section,
    stepNumber: index + 1,
    stepCount: sections.length + 1,
    isReviewNext,
    goForward,
    goBack() {
      setIsEditingFromReview(false);
      setSectionId(sections[index - 1]?.id);
    },
    editSection(id) {
      setIsEditingFromReview(true);
      setSectionId(id);
    },
  };
}
