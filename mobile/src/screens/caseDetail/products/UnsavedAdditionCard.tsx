import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeAdditionError } from './productTexts';
import { UnknownProductQuestion } from './UnknownProductQuestion';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { UnsavedAddition } from '../../../hooks/useProductAdditions';
import { CrmError, getRefusalCode } from '../../../services/api/CrmError';
import { space } from '../../../theme';
import { ProgressLabel } from '../ProgressLabel';

interface UnsavedAdditionCardProps {
  addition: UnsavedAddition;
  onRetry: () => void;
  onAcceptUnknown: () => void;
  onDiscard: () => void;
}

/** A code that is being added, that failed, or that needs the user's answer. */
export function UnsavedAdditionCard({
  addition: { product, error },
  onRetry,
  onAcceptUnknown,
  onDiscard,
}: UnsavedAdditionCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { code } = product;

  if (error === null) {
    const label = t('products.adding', { code });
    return isOnline ? (
      <Card style={styles.progressCard}>
        <ProgressLabel label={label} />
      </Card>
    ) : (
      <Notice tone="warning" icon="schedule" title={label} message={t('products.addingOffline')} />
    );
  }

  const isUnknown = error instanceof CrmError && error.details.fields?.code === 'not_found';
  return (
    <Card style={styles.failureCard}>
      {isUnknown ? (
        <UnknownProductQuestion code={code} />
      ) : (
        <Notice
          tone="error"
          title={t('products.addFailed', { code })}
          message={describeAdditionError(t, error)}
        />
      )}
      <ButtonRow>
        <Button variant="outline" label={t('products.discard')} onPress={onDiscard} />
        {isUnknown && (
          <Button variant="tonal" label={t('products.unknown.confirm')} onPress={onAcceptUnknown} />
        )}
        {getRefusalCode(error) === undefined && (
          <Button variant="tonal" label={t('common.retry')} onPress={onRetry} />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  progressCard: { paddingVertical: space.xs },
  failureCard: { gap: space.sm, padding: space.sm },
});
