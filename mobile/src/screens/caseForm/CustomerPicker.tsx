import { useNavigation, useRoute } from '@react-navigation/native';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCustomerSearch } from '../../hooks/useCustomerSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { space } from '../../theme';
import { CustomerCard } from '../common/CustomerCard';
import { MobileNumberField } from '../common/MobileNumberField';
import { SectionFallback } from '../common/SectionFallback';
import { useMobileSearchInput } from '../common/useMobileSearchInput';

interface CustomerPickerProps {
  ref: Ref<TextInput>;
  /** True after the form was submitted without a valid customer. */
  isInvalid: boolean;
  /** The customer to return to if the user cancels the change. */
  previousCustomerId: string | undefined;
  onSelect: (customerId: string) => void;
}

export function CustomerPicker({
  ref,
  isInvalid,
  previousCustomerId,
  onSelect,
}: CustomerPickerProps) {
  const { t } = useTranslation();
  const { mobile, fieldProps } = useMobileSearchInput();
  const requiredMessage = isInvalid ? t('caseForm.customer.required') : undefined;
  const cancelButton = previousCustomerId !== undefined && (
    <IconButton
      icon="undo"
      accessibleName={t('caseForm.customer.keepCustomer')}
      onPress={() => onSelect(previousCustomerId)}
    />
  );
  return (
    <View style={styles.stack}>
      <MobileNumberField
        {...fieldProps}
        ref={ref}
        label={t('caseForm.customer.mobile')}
        error={fieldProps.error ?? requiredMessage}
        autoFocus
        trailingButton={cancelButton}
      />
      {mobile && <PickerResult mobile={mobile} onSelect={onSelect} />}
    </View>
  );
}

interface PickerResultProps {
  mobile: string;
  onSelect: (customerId: string) => void;
}

function PickerResult({ mobile, onSelect }: PickerResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const { query, match } = useCustomerSearch(mobile);
  useAnnouncement(match === null ? t('search.customer.noMatchTitle') : match?.name);

  if (match === undefined) {
    return (
      <SectionFallback
        query={query}
        errorTitle={t('search.failed')}
        offlineMessage={t('search.customer.notCachedMessage')}
      />
    );
  }
  if (match === null) {
    return (
      <Card style={styles.stack}>
        <Text variant="label">{t('search.customer.noMatchTitle')}</Text>
        <Button
          variant="tonal"
          label={t('search.customer.create')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('CustomerForm', { mobile, caseFormKey: route.key })}
        />
      </Card>
    );
  }
  const selectMatch = () => onSelect(match.id);
  return (
    <CustomerCard customer={match} onPress={selectMatch}>
      <Chip
        trailingIcon="arrow-forward"
        label={t('caseForm.customer.select')}
        accessibleName={t('caseForm.customer.selectPerson', { name: match.name })}
        onPress={selectMatch}
      />
    </CustomerCard>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
});
