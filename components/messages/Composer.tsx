import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SIZES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useComposer } from '@/hooks/useComposer';
import { useCurrentPerson } from '@/hooks/useRecords';
import { isStaff } from '@/lib/messages/conversations';
import type { Conversation } from '@/lib/messages/types';

interface ComposerProps {
  conversation: Conversation;
  onSent(): void;
}

export function Composer({ conversation, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { body, errorMessage, setBody, send } = useComposer(conversation.id);
  const isWritingToClient = isStaff(useCurrentPerson()) && conversation.kind === 'client';
  const label = t(`messages.composer.${isWritingToClient ? 'clientLabel' : 'label'}`);
  const borderColor = isWritingToClient ? colors.info : colors.outline;

  return (
    <>
      {errorMessage && <FieldError message={errorMessage} />}
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondary}
          value={body}
          onChangeText={setBody}
          style={[styles.input, { color: colors.text, backgroundColor: colors.card, borderColor }]}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('messages.composer.send')}
          onPress={() => void send().then((isSent) => isSent && onSent())}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.target,
    maxHeight: 144,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: SIZES.target / 2,
  },
});
