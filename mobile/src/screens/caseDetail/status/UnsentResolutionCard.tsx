import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { CaseDetail } from '../../../domain/models';
import { countExcessCharacters } from '../../../domain/noteLimits';
import { hasComment } from '../../../domain/statusActions';
import { normalizeText } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useResolutionDraft } from '../../../hooks/useResolutionDraft';
import { useProfile } from '../../../hooks/useSession';
import { space } from '../../../theme';
import { reportStorageFailure } from '../../common/reportStorageFailure';

interface UnsentResolutionCardProps {
  caseDetail: CaseDetail;
  /** Called instead of saving when the text exceeds the length limit of a note. */
  onEdit: () => void;
}

/** The resolution draft, if any, of a case that the user can no longer resolve. */
export function UnsentResolutionCard({ caseDetail, onEdit }: UnsentResolutionCardProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const draft = useResolutionDraft(caseDetail);
  const noteSave = useAction(draft.sendAsNote, reportStorageFailure);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const note = normalizeText(draft.text);
  // A draft outlives its saved resolution when the response is lost after the screen has closed.
  const isUnsent = note !== '' && !hasComment(caseDetail, profile.id, note);
  const isObsolete = draft.text !== '' && !isUnsent;

  function removeDraft() {
    draft.setText('').catch(reportStorageFailure);
  }

  const removeObsoleteDraft = useEffectEvent(removeDraft);
  useEffect(() => {
    if (isObsolete) removeObsoleteDraft();
  }, [isObsolete]);

  return (
    <>
      {isUnsent && (
        <Card style={styles.card}>
          <Notice
            tone="warning"
            title={t('caseDetail.resolution.unsent')}
            message={t('caseDetail.resolution.unavailable')}
          />
          <Text selectable style={styles.text}>
            {note}
          </Text>
          <ButtonRow>
            <Button
              variant="outline"
              label={t('uploads.discard.action')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
            <Button
              variant="tonal"
              label={t('caseDetail.resolution.saveAsNote')}
              onPress={countExcessCharacters(note) > 0 ? onEdit : () => noteSave.startAction()}
            />
          </ButtonRow>
        </Card>
      )}
      <ConfirmationSheet
        isVisible={isConfirmingDiscard}
        icon="delete-outline"
        tone="error"
        title={t('caseDetail.resolution.discardTitle')}
        message={t('caseDetail.resolution.discardMessage')}
        confirmLabel={t('uploads.discard.action')}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          removeDraft();
        }}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm },
  text: { padding: space.sm },
});
