import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef, type ComponentRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { DeleteDraftButton } from '@/components/notes/DeleteDraftButton';
import { DraftStatus } from '@/components/sync/DraftStatus';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useFormDraftActions } from '@/hooks/forms/useFormDraftActions';
import { useFormSteps } from '@/hooks/forms/useFormSteps';
import { useIsTextLarge } from '@/hooks/useFontScale';
import type { FormDraft } from '@/lib/forms/draft';
import type { FormInputs } from '@/lib/forms/inputs';
import { createInputSchema, evaluateInputs } from '@/lib/forms/inputSchema';

import { AnswerField } from './AnswerField';
import { AnswerList } from './AnswerList';
import { FormProgress } from './FormProgress';

type ViewInstance = ComponentRef<typeof View>;

/** Steps through a draft one section at a time, then reviews and submits it. */
export function FormRunner({ draft }: { draft: FormDraft }): ReactElement {
  const { t } = useTranslation();
  const { schema: definition, kind } = draft.templateVersion;
  const resolver = useMemo(() => zodResolver(createInputSchema(definition, t)), [definition, t]);
  const form = useForm<FormInputs>({ defaultValues: draft.inputs, resolver });
  const steps = useFormSteps(draft, form);
  const { section } = steps;
  const sectionId = section?.id ?? null;
  const actions = useFormDraftActions(draft, form, sectionId);
  const isTextLarge = useIsTextLarge();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewInstance>(null);
  const fieldViews = useRef(new Map<string, ViewInstance | null>());

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [sectionId]);

  async function goForward(): Promise<void> {
    const invalidFieldId = await steps.goForward();
    if (!invalidFieldId || !content.current) return;
    fieldViews.current
      .get(invalidFieldId)
      ?.measureLayout(content.current, (_x, y) =>
        scrollView.current?.scrollTo({ y: y - SPACING.lg }),
      );
  }

  const previousButton =
    steps.stepNumber > 1 ? { label: t('forms.runner.previous'), onPress: steps.goBack } : undefined;
  const footer = (
    <>
      {actions.errorMessage ? (
        <FieldError message={actions.errorMessage} />
      ) : (
        <DraftStatus state={actions.saveState} />
      )}
      <ButtonPair
        key={section ? 'forward' : 'submit'}
        // With large text, both buttons and the keyboard would leave no room for the field.
        secondary={isTextLarge ? undefined : previousButton}
        primary={
          section
            ? {
                label: t(steps.isReviewNext ? 'forms.runner.review' : 'forms.runner.next'),
                trailingIcon: 'arrow-right',
                onPress: goForward,
              }
            : { label: t('forms.runner.submit'), onPress: actions.submit }
        }
      />
    </>
  );

  return (
    <StackScreen title={t(`forms.kinds.${kind}`)} scrollRef={scrollView} footer={footer}>
      <View ref={content} collapsable={false} style={section ? styles.fields : styles.review}>
        <FormProgress draft={draft} steps={steps} />
        {section ? (
          section.fields.map((field) => (
            <View
              key={field.id}
              collapsable={false}
              ref={(view) => void fieldViews.current.set(field.id, view)}
            >
              <AnswerField
                field={field}
                control={form.control}
                trigger={form.trigger}
                draftId={draft.id}
                clientId={draft.clientId}
              />
            </View>
          ))
        ) : (
          <>
            <Notice icon="lock" message={t('forms.runner.reviewMessage')} />
            <AnswerList
              evaluation={evaluateInputs(definition, form.getValues())}
              onEdit={steps.editSection}
            />
          </>
        )}
      </View>
      <Column style={styles.discard}>
        {isTextLarge && previousButton && <Button variant="secondary" {...previousButton} />}
        <DeleteDraftButton onDelete={actions.discard} />
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.gutter },
  review: { gap: SPACING.md },
  discard: { marginTop: 'auto' },
});
