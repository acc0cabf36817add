import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DetailRow, ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAppServices, useUserServices } from '@/hooks/useServices';
import { useSyncProblem } from '@/hooks/useSyncSummary';
import { useUnsentCounts } from '@/hooks/useUnsentCounts';

interface SignOutButtonProps {
  /** Opens the list of unsent work. Absent while the records are hidden. */
  onShowUnsent?(): void;
}

/** Always asks first, because one stray tap would cost the user a whole sign-in. */
export function SignOutButton({ onShowUnsent }: SignOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('profile.signOut.label')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SignOutSheet onShowUnsent={onShowUnsent} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function SignOutSheet({
  onShowUnsent,
  onClose,
}: SignOutButtonProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const { recordCount, uploadCount, draftCount, pendingCount, totalCount } = useUnsentCounts();
  const problem = useSyncProblem();
  const { session, signOut } = useAppServices().session.getState();
  const hasUnsent = totalCount > 0;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={
        hasUnsent
          ? t('profile.signOut.unsentTitle', { count: totalCount })
          : t('profile.signOut.sentTitle')
      }
      description={t(hasUnsent ? 'profile.signOut.unsentMessage' : 'profile.signOut.sentMessage')}
    >
      {hasUnsent && (
        <ListGroup>
          {recordCount > 0 && (
            <ListRow
              icon="file-text"
              title={t('profile.signOut.records')}
              value={`${recordCount}`}
            />
          )}
          {uploadCount > 0 && (
            <ListRow icon="image" title={t('profile.signOut.uploads')} value={`${uploadCount}`} />
          )}
          {draftCount > 0 && (
            <ListRow
              icon="edit-3"
              title={t('profile.signOut.drafts')}
              subtitle={t('profile.signOut.draftsHint')}
              value={`${draftCount}`}
            />
          )}
        </ListGroup>
      )}
      {!hasUnsent && session.status === 'signedIn' && (
        <ListGroup>
          <DetailRow label={t('auth.orgCode')} value={session.account.orgCode} />
          <DetailRow label={t('auth.username')} value={session.account.user.username} />
        </ListGroup>
      )}
      {problem && (
        <Notice
          tone="warning"
          message={problem === 'offline' ? t('auth.offlineWarning') : t(`sync.problems.${problem}`)}
        />
      )}
      {pendingCount > 0 ? (
        <Button
          icon="refresh-cw"
          label={t('profile.signOut.sendNow')}
          onPress={syncEngine.resume}
        />
      ) : (
        <Button label={t('profile.signOut.stay')} onPress={onClose} />
      )}
      {hasUnsent && onShowUnsent && (
        <Button
          variant="secondary"
          label={t('profile.signOut.showUnsent')}
          onPress={() => {
            onClose();
            onShowUnsent();
          }}
        />
      )}
      <Button
        variant={hasUnsent ? 'danger' : 'secondary'}
        label={t(hasUnsent ? 'profile.signOut.confirm' : 'profile.signOut.signOutNow')}
        onPress={signOut}
      />
    </Sheet>
  );
}
