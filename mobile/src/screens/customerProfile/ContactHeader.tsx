import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenNewCaseForm } from './useOpenNewCaseForm';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { formatMobileNumber } from '../../domain/mobileNumber';
import type { CustomerContact } from '../../domain/models';
import { useApp } from '../../hooks/useApp';
import { useIsOnline } from '../../hooks/useIsOnline';
import { space } from '../../theme';
import { useCustomerCall } from '../common/useCustomerCall';

/** A longer name takes smaller type, so that the buttons stay on the first screen. */
const maxTitleNameLength = 28;

export function ContactHeader({ contact }: { contact: CustomerContact }) {
  const { t } = useTranslation();
  const openNewCaseForm = useOpenNewCaseForm();
  const { canPlaceCalls } = useApp();
  const isOnline = useIsOnline();
  const callCustomer = useCustomerCall();
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={contact.name} tone="primary" size="large" />
        <View style={styles.texts}>
          <Text
            role="heading"
            variant={contact.name.length > maxTitleNameLength ? 'heading' : 'title'}
          >
            {contact.name}
          </Text>
          <Text color="textSecondary" selectable>
            {formatMobileNumber(contact.mobile)}
          </Text>
        </View>
      </View>
      <ButtonRow>
        {canPlaceCalls && (
          <Button
            variant="secondary"
            icon="call"
            label={t('common.call')}
            onPress={() => void callCustomer(contact)}
          />
        )}
        <Button
          icon="add"
          label={t('customers.newCase')}
          disabled={!isOnline}
          onPress={() => openNewCaseForm(contact.id)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  texts: { flex: 1 },
});
