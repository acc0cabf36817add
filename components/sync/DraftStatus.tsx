import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { DraftSaveState } from '@/hooks/useDrafts';
import { useIsTextLarge } from '@/hooks/useFontScale';

/** The line above an editor's main button. */
export function DraftStatus({ state }: { state: DraftSaveState }): ReactElement | null {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  if (state === 'unsaved') return null;
  if (state === 'failed') return <FieldError message={t('sync.draftNotSaved')} />;
  return (
    <Row style={styles.row}>
      <Icon name="check" size={16} color="secondary" />
      <Text variant="supporting">
        {t(isTextLarge ? 'sync.draftSavedShort' : 'sync.draftSaved')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
