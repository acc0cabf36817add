import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaGrid } from '@/components/media/MediaGrid';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { DetailRow, ListGroup } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { isSignature, isUniqueStringList } from '@/lib/forms/answerFormats';
import type { FormField } from '@/lib/forms/types';
import type { FormEvaluation } from '@/lib/forms/validation';
import { describeAnswer } from '@/lib/forms/wording';

import { SignatureImage } from './SignatureImage';

interface AnswerListProps {
  evaluation: FormEvaluation;
  /** Adds an Edit button to each section. */
  onEdit?(sectionId: string): void;
}

/** The questions that were shown, with their answers, by section. */
export function AnswerList({ evaluation, onEdit }: AnswerListProps): ReactNode {
  const { t } = useTranslation();
  return evaluation.visibleSections.map(({ id, title, fields }) => {
    const questions = fields.filter((field) => field.type !== 'instructions');
    if (questions.length === 0) return null;
    return (
      <Column key={id} gap={onEdit ? 'none' : 'sm'} style={!onEdit && styles.section}>
        <Row>
          <Column fill>
            <Text variant="rowTitle" role="heading">
              {title}
            </Text>
          </Column>
          {onEdit && (
            <Button
              variant="link"
              icon="edit-3"
              label={t('common.edit')}
              accessibilityLabel={t('forms.runner.editSection', { title })}
              onPress={() => onEdit(id)}
            />
          )}
        </Row>
        <ListGroup>
          {questions.map((field) => (
            <DetailRow
              key={field.id}
              label={field.label}
              value={<Answer field={field} answer={evaluation.validAnswers.get(field.id)} />}
            />
          ))}
        </ListGroup>
      </Column>
    );
  });
}

function Answer({ field, answer }: { field: FormField; answer: unknown }): ReactElement {
  const { t } = useTranslation();
  if (answer === undefined) {
    return <Text color="secondary">{t('forms.response.notAnswered')}</Text>;
  }
  if (field.type === 'photo' && isUniqueStringList(answer)) {
    return (
      <Column style={styles.section}>
        <MediaGrid
          items={answer.map((id) => ({ id, kind: 'photo' as const }))}
          columnCount={3}
          renderItem={(media) => <MediaThumbnail media={media} />}
        />
      </Column>
    );
  }
  if (field.type === 'signature' && isSignature(answer)) {
    return 'path' in answer ? (
      <SignatureImage
        path={answer.path}
        label={t('forms.signature.signed', { label: field.label })}
      />
    ) : (
      <Text selectable>{t('forms.signature.typed', { name: answer.name })}</Text>
    );
  }
  return <Text selectable>{describeAnswer(field, answer, t)}</Text>;
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.sm } });
