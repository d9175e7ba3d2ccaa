import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DraftCard, type DraftCardProps } from './DraftCard';
import { formatMobileNumber } from '../../domain/mobileNumber';
import { useCustomer } from '../../hooks/useCustomer';
import type { Draft } from '../../hooks/useDrafts';
import { useCategoryTranslator } from '../../hooks/useReferenceData';
import { findCreationIdentity, getEditedResourceId } from '../../state/formDrafts';

/** A draft stores only the customer's id, so the name comes from the cache or the server. */
function DraftCardWithCustomer({
  customerId,
  ...cardProps
}: DraftCardProps & { customerId: string }) {
  const { contact } = useCustomer(customerId);
  return <DraftCard {...cardProps} subtitle={contact?.name} />;
}

export function CaseDraftCard({ draft }: { draft: Extract<Draft, { kind: 'case' }> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const translateCategory = useCategoryTranslator();
  const { type, title, category, priority, description, status, note } = draft.changes;
  const fields = [
    { label: t('caseForm.type'), value: type && t(`cases.type.${type}`) },
    { label: t('caseForm.title'), value: title },
    { label: t('caseForm.category'), value: category && translateCategory(category) },
    { label: t('caseForm.priority'), value: priority && t(`cases.priority.${priority}`) },
    { label: t('caseForm.description'), value: description },
    { label: t('caseForm.status'), value: status && t(`cases.status.${status}`) },
    { label: t('uploads.drafts.resolution'), value: note },
  ];

  const caseId = getEditedResourceId(draft);
  if (caseId) {
    const changedText = t('uploads.drafts.valueChanged');
    const referenceFields = [
      { label: t('customers.profile.title'), value: draft.changes.customer_id && changedText },
      { label: t('caseForm.assignee'), value: draft.changes.assignee_id && changedText },
    ];
    return (
      <DraftCard
        draft={draft}
        title={t('caseForm.editTitle')}
        subtitle={draft.caseNumber}
        fields={[...fields, ...referenceFields]}
        onOpen={() => navigation.navigate('CaseForm', { caseId })}
      />
    );
  }

  const customerId = findCreationIdentity(draft.scopes);
  const cardProps = {
    draft,
    title: t('caseForm.createTitle'),
    fields,
    onOpen: () => navigation.navigate('CaseForm', { customerId, draftKey: draft.recordKey }),
  };
  if (!customerId) return <DraftCard {...cardProps} />;
  return <DraftCardWithCustomer {...cardProps} customerId={customerId} />;
}

export function CustomerDraftCard({ draft }: { draft: Extract<Draft, { kind: 'customer' }> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changes } = draft;
  const fields = [
    { label: t('customers.name'), value: changes.name },
    { label: t('customers.mobile'), value: changes.mobile },
    { label: t('customers.email'), value: changes.email },
    { label: t('customers.city'), value: changes.city },
    { label: t('customers.loyaltyId'), value: changes.loyalty_id },
  ];

  const customerId = getEditedResourceId(draft);
  if (customerId) {
    return (
      <DraftCardWithCustomer
        draft={draft}
        customerId={customerId}
        title={t('customers.form.editTitle')}
        fields={fields}
        onOpen={() => navigation.navigate('CustomerForm', { customerId })}
      />
    );
  }

  const mobile = findCreationIdentity(draft.scopes) ?? '';
  return (
    <DraftCard
      draft={draft}
      title={t('customers.form.createTitle')}
      subtitle={formatMobileNumber(mobile)}
      fields={fields}
      onOpen={() => navigation.navigate('CustomerForm', { mobile, draftKey: draft.recordKey })}
    />
  );
}
