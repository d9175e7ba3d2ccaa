import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMobileNumber } from '../../domain/mobileNumber';
import type { CustomerContact } from '../../domain/models';
import { space } from '../../theme';

interface CustomerCardProps {
  customer: CustomerContact;
  onPress?: () => void;
  /** An action shown at the trailing edge. */
  children?: ReactNode;
}

export function CustomerCard({ customer, onPress, children }: CustomerCardProps) {
  const mobileNumber = formatMobileNumber(customer.mobile);
  const contact = (
    <>
      <Avatar name={customer.name} tone="primary" />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {customer.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {mobileNumber}
        </Text>
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable
          aria-label={`${customer.name}, ${mobileNumber}`}
          onPress={onPress}
          style={styles.contact}
        >
          {contact}
        </Touchable>
      ) : (
        <View accessible style={styles.contact}>
          {contact}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 0 },
  contact: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 14,
  },
  texts: { flex: 1 },
});
