import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRefusal } from './productTexts';
import { UnknownProductQuestion } from './UnknownProductQuestion';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAdditionStatus } from '../../../hooks/useProductAdditions';
import { useSession } from '../../../hooks/useSession';
import type { AdditionRefusal, ProductAddition } from '../../../services/uploads/productAddition';
import { space } from '../../../theme';
import { reportStorageFailure } from '../../common/reportStorageFailure';
import { ProgressLabel } from '../ProgressLabel';

interface AdditionProps {
  addition: ProductAddition;
}

/** A code that is being added, that failed, or that needs the user's answer. */
export function UnsavedAdditionCard({ addition, header }: AdditionProps & { header?: ReactNode }) {
  return (
    <Card style={styles.card}>
      {header}
      {addition.refusal ? (
        <RefusedAddition addition={addition} refusal={addition.refusal} />
      ) : (
        <PendingAddition key={addition.idempotencyKey} addition={addition} />
      )}
    </Card>
  );
}

function useAdditionActions(addition: ProductAddition) {
  const { productQueue } = useSession();
  function resendProduct(product: ProductAddition['product']) {
    productQueue.retryAddition({ ...addition, product }).catch(reportStorageFailure);
  }
  return {
    retryAddition: () => resendProduct(addition.product),
    acceptUnknownProduct: () => resendProduct({ ...addition.product, allow_unknown_product: true }),
    discardAddition: () => void productQueue.discardAddition(addition).catch(reportStorageFailure),
  };
}

function PendingAddition({ addition }: AdditionProps) {
  const { code } = addition.product;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSending, lastErrorCode } = useAdditionStatus(addition);
  const { retryAddition, discardAddition } = useAdditionActions(addition);
  const label = t('products.adding', { code });
  const discardButton = (
    <Button
      variant="outline"
      label={t('products.discard')}
      disabled={isSending}
      onPress={discardAddition}
    />
  );

  if (!isOnline) {
    return (
      <>
        <Notice
          tone="warning"
          icon="schedule"
          title={label}
          message={t('products.addingOffline')}
        />
        {discardButton}
      </>
    );
  }
  if (lastErrorCode === undefined) {
    return (
      <View style={styles.progress}>
        <ProgressLabel label={label} />
      </View>
    );
  }
  return (
    <>
      <Notice
        tone="error"
        title={t('products.addFailed', { code })}
        message={t(`errors.${lastErrorCode}`)}
      />
      <ButtonRow>
        {discardButton}
        <Button
          variant="tonal"
          label={t('common.retry')}
          isBusy={isSending}
          onPress={retryAddition}
        />
      </ButtonRow>
    </>
  );
}

function RefusedAddition({ addition, refusal }: AdditionProps & { refusal: AdditionRefusal }) {
  const { code } = addition.product;
  const { t } = useTranslation();
  const { retryAddition, acceptUnknownProduct, discardAddition } = useAdditionActions(addition);
  const isUnknown = refusal.code === 'not_found' && refusal.field === 'code';
  return (
    <>
      {isUnknown ? (
        <UnknownProductQuestion code={code} />
      ) : (
        <Notice
          tone="error"
          title={t('products.addFailed', { code })}
          message={describeRefusal(t, refusal)}
        />
      )}
      <ButtonRow>
        <Button variant="outline" label={t('products.discard')} onPress={discardAddition} />
        {isUnknown && (
          <Button
            variant="tonal"
            label={t('products.unknown.confirm')}
            onPress={acceptUnknownProduct}
          />
        )}
        {refusal.code === 'forbidden' && (
          <Button variant="tonal" label={t('common.retry')} onPress={retryAddition} />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm },
  progress: { paddingHorizontal: space.sm },
});
